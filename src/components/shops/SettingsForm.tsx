import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { queryShopActiveJobs } from '@/domain/jobs/queries';
import type { Shop, ShopSettings } from '@/domain/shops/shop';
import { listConflictingJobs } from '@/domain/shops/conflicting-jobs';
import { fetchQuery } from '@/src/api/documents';
import { updateShopSettings } from '@/src/api/shops';
import { useFormAction } from '@/src/hooks/useZodForm';
import { useFormat } from '@/src/i18n/useFormat';
import { ActionButton } from '../ui/ActionButton';
import { Alert } from '../ui/Alert';
import { Button } from '../ui/Button';
import { DetailList } from '../ui/DetailList';
import { Screen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { useFinishEditing } from './useFinishEditing';

interface SettingsFormProps<Input extends FieldValues, Output> extends PropsWithChildren {
  shop: Shop;
  title: string;
  detail: string;
  form: UseFormReturn<Input, unknown, Output>;
  getChanges: (values: Output) => Partial<ShopSettings> | Promise<Partial<ShopSettings>>;
}

/** A screen that saves shop settings, and asks first if the change conflicts with a booked job. */
export function SettingsForm<Input extends FieldValues, Output>({
  shop,
  title,
  detail,
  form,
  getChanges,
  children,
}: SettingsFormProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const finishEditing = useFinishEditing();
  const [conflictingJobs, setConflictingJobs] = useState<Job[]>([]);
  const isWarningShown = conflictingJobs.length > 0;

  const save = useFormAction(form, async (values) => {
    const changes = await getChanges(values);
    if (!isWarningShown) {
      const jobs = listConflictingJobs(
        shop,
        { ...shop, ...changes },
        await fetchQuery(queryShopActiveJobs(shop.id)),
      );
      if (jobs.length > 0) return setConflictingJobs(jobs);
    }
    await updateShopSettings(shop, changes);
    setConflictingJobs([]);
    form.reset(form.getValues());
    finishEditing();
  });
  const renderSaveButton = (label: string): ReactNode => (
    <ActionButton label={label} icon="check" action={save} />
  );

  return (
    <Screen
      eyebrow={t('office.hub.title')}
      title={title}
      detail={detail}
      hasUnsavedChanges={form.formState.isDirty && !save.isPending}
      footer={renderSaveButton(t('common.save'))}
    >
      <FormProvider {...form}>{children}</FormProvider>
      {isWarningShown && (
        <Sheet title={t('office.stranded.title')} onClose={() => setConflictingJobs([])}>
          <Alert
            tone="warning"
            message={t('office.stranded.message', { count: conflictingJobs.length })}
          />
          <DetailList
            rows={conflictingJobs.map((job) => ({
              label: job.customer.name,
              value: formatInstant(job.slotStart, 'dayTime', job.timeZone),
            }))}
          />
          {renderSaveButton(t('office.stranded.confirm'))}
          <Button
            label={t('common.goBack')}
            variant="secondary"
            onPress={() => setConflictingJobs([])}
          />
        </Sheet>
      )}
    </Screen>
  );
}
