import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { shopDetailsSchema } from '@/domain/shops/business';
import { DEFAULT_RADIUS_MILES, RADIUS_OPTIONS_MILES, zipListSchema } from '@/domain/shops/coverage';
import {
  DEFAULT_WORK_SETTINGS,
  getWorkSettingsFormValues,
  workSettingsFormSchema,
} from '@/domain/shops/work-settings';
import { callServer } from '@/src/api/call-server';
import { fetchZipsWithin } from '@/src/api/shops';
import { ShopDetailsFields } from '@/src/components/shops/ShopDetailsFields';
import { WeekHoursField } from '@/src/components/shops/WeekHoursField';
import { WorkFields } from '@/src/components/shops/WorkFields';
import { ZipListField } from '@/src/components/shops/ZipListField';
import { ErrorAlert } from '@/src/components/ui/Alert';
import { Button } from '@/src/components/ui/Button';
import { RadioChips } from '@/src/components/ui/Chips';
import { Screen } from '@/src/components/ui/Screen';
import { Section } from '@/src/components/ui/Section';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { createId } from '@/src/services/create-id';

const formSchema = z.object({
  details: shopDetailsSchema,
  settings: workSettingsFormSchema,
  zips: zipListSchema,
});
const DEFAULT_VALUES = {
  details: { name: '', businessId: '', street: '', zip: '' },
  settings: getWorkSettingsFormValues(DEFAULT_WORK_SETTINGS),
  zips: '',
};

/** The navigator replaces this screen with Today once the profile has the new shop. */
export function CreateShopScreen(): ReactNode {
  const { t } = useTranslation();
  const [shopId] = useState(createId);
  const [isCreated, setIsCreated] = useState(false);
  const [radiusMiles, setRadiusMiles] = useState<number | null>(DEFAULT_RADIUS_MILES);
  const form = useZodForm(formSchema, DEFAULT_VALUES);

  const create = useFormAction(form, async ({ details, settings, zips }) => {
    const coverageZips =
      radiusMiles === null ? zips : await fetchZipsWithin(details.zip, radiusMiles);
    await callServer('createShop', { shopId, details, settings, coverageZips });
    setIsCreated(true);
  });
  const isPending = create.isPending || isCreated;

  function changeRadius(miles: number | null): void {
    setRadiusMiles(miles);
    // An invalid list would otherwise block saving from a field that is no longer shown.
    if (miles !== null && !zipListSchema.safeParse(form.getValues('zips')).success)
      form.resetField('zips');
  }

  return (
    <Screen
      title={t('office.create.title')}
      detail={t('office.create.hint')}
      hasUnsavedChanges={form.formState.isDirty && !isPending}
      footer={
        <>
          <ErrorAlert error={create.error} />
          <Button
            label={t('office.create.submit')}
            icon="check"
            isPending={isPending}
            onPress={create.run}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <ShopDetailsFields />
        <Section title={t('office.work.title')}>
          <WorkFields />
        </Section>
        <Section title={t('office.menu.Coverage.title')}>
          <RadioChips
            label={t('office.create.radius')}
            options={[
              ...RADIUS_OPTIONS_MILES.map((miles) => ({
                value: miles,
                label: t('office.coverage.miles', { miles }),
              })),
              { value: null, label: t('office.create.ownList') },
            ]}
            value={radiusMiles}
            onChange={changeRadius}
            isStretched
          />
          {radiusMiles === null && (
            <ZipListField control={form.control} name="zips" label={t('office.coverage.zips')} />
          )}
        </Section>
        <Section title={t('office.hours.title')}>
          <WeekHoursField />
        </Section>
      </FormProvider>
    </Screen>
  );
}
