import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { callServer } from '@/src/api/call-server';
import { useCallQuery } from '@/src/hooks/useCallQuery';
import { useFormat } from '@/src/i18n/useFormat';
import { ErrorAlert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/Confirm';
import { Section } from '../ui/Section';

export function OpenInvites(): ReactNode {
  const { t } = useTranslation();
  const { formatCode, formatInstant } = useFormat();
  const { data, error, retry } = useCallQuery('listInvites', {});

  async function withdrawInvite(inviteId: string): Promise<void> {
    await callServer('withdrawInvite', { inviteId });
    await retry();
  }

  if (!data?.invites.length) return <ErrorAlert error={error} onRetry={retry} />;
  return (
    <Section title={t('office.invites.title')}>
      {data.invites.map(({ id, codeEnding, expiresAt }) => {
        const name = t('office.invites.codeEnding', { ending: formatCode(codeEnding) });
        return (
          <Card key={id} className="flex-row flex-wrap items-center">
            <View className="grow">
              <AppText isBold>{name}</AppText>
              <AppText variant="detail" tone="muted">
                {t('office.invites.expires', { date: formatInstant(expiresAt, 'day') })}
              </AppText>
            </View>
            <ConfirmButton
              label={t('office.invites.withdraw')}
              variant="secondary"
              size="small"
              title={name}
              message={t('office.invites.withdrawMessage')}
              onConfirm={() => withdrawInvite(id)}
            />
          </Card>
        );
      })}
    </Section>
  );
}
