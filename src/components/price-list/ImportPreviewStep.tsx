import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportChoices } from '@/domain/price-list/import-choices';
import type { ImportPlan } from '@/domain/price-list/import-plan';
import { callServer } from '@/src/api/call-server';
import { useAction } from '@/src/hooks/useAction';
import { ActionButton } from '../ui/ActionButton';
import { RadioChips } from '../ui/Chips';
import { EmptyState } from '../ui/EmptyState';
import { ListScreen } from '../ui/ListScreen';
import { Progress } from '../ui/Progress';
import { showToast } from '../ui/Toast';
import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';
import { PREVIEW_GROUPS, PreviewRow, type PreviewEntry, type PreviewGroup } from './PreviewRow';

// Each batch's progress would otherwise render every visible row again.
const MemoizedPreviewRow = memo(PreviewRow);

interface ImportPreviewStepProps {
  plan: ImportPlan;
  layoutKey: string;
  choices: ImportChoices;
  hasUnsavedChoices: boolean;
  onBack: () => void;
  onImported: () => void;
}

export function ImportPreviewStep({
  plan,
  layoutKey,
  choices,
  hasUnsavedChoices,
  onBack,
  onImported,
}: ImportPreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const [group, setGroup] = useState<PreviewGroup>(
    PREVIEW_GROUPS.find((name) => plan[name].length > 0) ?? 'added',
  );
  const [progress, setProgress] = useState<{ batchCount: number; rowCount: number } | null>(null);
  const items = useMemo(
    () => plan[group].map((entry: PreviewEntry, index) => ({ entry, key: `${group} ${index}` })),
    [plan, group],
  );
  const totalRowCount = plan.added.length + plan.changed.length;

  // After a failure, another tap resumes at the batch that failed.
  const importRows = useAction(async () => {
    let sent = progress ?? { batchCount: 0, rowCount: 0 };
    setProgress(sent);
    await callServer('saveImportChoices', { layoutKey, choices });
    for (const rows of plan.batches.slice(sent.batchCount)) {
      await callServer('importTirePrices', { rows });
      sent = { batchCount: sent.batchCount + 1, rowCount: sent.rowCount + rows.length };
      setProgress(sent);
    }
    showToast(t('prices.import.done'));
    onImported();
  });

  return (
    <ListScreen
      eyebrow={t('prices.import.title')}
      title={t('prices.import.preview')}
      detail={t('prices.import.previewDetail', { number: plan.unchanged.length })}
      onBack={importRows.isPending ? undefined : onBack}
      header={
        <RadioChips
          label={t('prices.import.preview')}
          isLabelHidden
          isStretched
          options={PREVIEW_GROUPS.map((value) => ({
            value,
            label: t(`prices.import.group.${value}`, { number: plan[value].length }),
          }))}
          value={group}
          onChange={setGroup}
        />
      }
      source={{ data: items, error: null, retry: importRows.clearError }}
      getKey={({ key }) => key}
      renderItem={({ entry }) => <MemoizedPreviewRow entry={entry} />}
      emptyState={<EmptyState icon="check" title={t('prices.import.noRows')} />}
      footer={
        <>
          {progress && totalRowCount > 0 && (
            <Progress
              label={t('prices.import.progress', { done: progress.rowCount, total: totalRowCount })}
              fraction={progress.rowCount / totalRowCount}
            />
          )}
          <ActionButton
            label={
              totalRowCount > 0
                ? t('prices.import.submit', { count: totalRowCount })
                : t('prices.import.finish')
            }
            icon="check"
            action={importRows}
          />
          {hasUnsavedChoices && !importRows.isPending && <UnsavedChangesGuard />}
        </>
      }
    />
  );
}
