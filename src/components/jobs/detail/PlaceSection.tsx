import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Job } from '@/domain/jobs/job';
import { useAction } from '@/src/hooks/useAction';
import { openDirections } from '@/src/services/directions';
import { JobMap } from '../../maps/JobMap';
import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';

export function PlaceSection({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const navigate = useAction(() => openDirections(job));
  const isMobile = job.installPlace !== 'shop';
  return (
    <Section title={t('fitter.job.place')}>
      <Card>
        <View>
          <AppText variant="detail" tone="muted">
            {t(`common.atPlace.${job.installPlace}`)}
          </AppText>
          <AppText variant="large" isBold selectable>
            {job.address}
          </AppText>
        </View>
        {job.accessNotes ? (
          <AppText selectable>{t('fitter.job.accessNotes', { notes: job.accessNotes })}</AppText>
        ) : null}
        {isMobile && (
          <ActionButton
            label={t('fitter.job.navigate')}
            icon="navigation"
            variant="secondary"
            action={navigate}
          />
        )}
      </Card>
      {isMobile && <JobMap job={job} />}
    </Section>
  );
}
