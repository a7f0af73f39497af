import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChecklistStep } from '@/domain/shops/checklist';
import { Alert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Progress } from '../ui/Progress';
import { useChecklist } from './useChecklist';

const STEP_ICONS = {
  coverage: 'map',
  hours: 'clock',
  payment: 'dollar-sign',
  tirePrices: 'disc',
  servicePages: 'tool',
} as const;

export function Checklist({
  onOpenStep,
}: {
  onOpenStep: (id: ChecklistStep['id']) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded source={useChecklist()} skeletonRows={1}>
      {({ isSuspended, steps }) => {
        if (isSuspended) return <Alert tone="danger" message={t('office.checklist.suspended')} />;
        const openSteps = steps.filter(({ isDone }) => !isDone);
        if (openSteps.length === 0)
          return <Alert tone="success" message={t('office.checklist.live')} />;
        const doneCount = steps.length - openSteps.length;
        return (
          <Card tone="accent">
            <AppText variant="heading" headingLevel={2}>
              {t('office.checklist.title')}
            </AppText>
            <Progress
              label={t('office.checklist.progress', { done: doneCount, total: steps.length })}
              fraction={doneCount / steps.length}
            />
            {openSteps.map(({ id }) => (
              <ListRow
                key={id}
                icon={STEP_ICONS[id]}
                title={t(`office.checklist.steps.${id}.title`)}
                detail={t(`office.checklist.steps.${id}.detail`)}
                onPress={() => onOpenStep(id)}
              />
            ))}
          </Card>
        );
      }}
    </Loaded>
  );
}
