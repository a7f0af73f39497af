import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPhone } from '@/domain/account/contact';
import type { Job } from '@/domain/jobs/job';
import { useAction } from '@/src/hooks/useAction';
import { useFormat } from '@/src/i18n/useFormat';
import { startPhoneCall } from '@/src/services/phone-call';
import { ChatButton } from '../../chat/ChatButton';
import { ErrorAlert } from '../../ui/Alert';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { QuickMessages } from './QuickMessages';

export function CustomerSection({ job, isOwnJob }: { job: Job; isOwnJob: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  const { name, phone, email } = job.customer;
  const call = useAction(() => startPhoneCall(phone));
  const addresses = [phone && formatPhone(phone), email].filter(Boolean);
  return (
    <Section title={t('fitter.job.customer')}>
      <Card>
        <View>
          <AppText variant="large" isBold>
            {name}
          </AppText>
          {addresses.map((address) => (
            <AppText key={address} tone="muted" selectable>
              {formatCode(address)}
            </AppText>
          ))}
        </View>
        <View className="flex-row flex-wrap gap-2">
          {phone !== '' && (
            <Button
              label={t('fitter.job.call')}
              icon="phone"
              variant="secondary"
              className="grow"
              onPress={call.run}
            />
          )}
          <ChatButton threadId={job.threadId} className="grow" />
        </View>
        <ErrorAlert error={call.error} />
        {isOwnJob && <QuickMessages job={job} />}
      </Card>
    </Section>
  );
}
