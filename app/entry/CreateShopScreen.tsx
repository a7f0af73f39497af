import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { shopDetailsSchema } from '@/domain/shops/business';
import { milesSchema } from '@/domain/geo/miles';
import { DEFAULT_RADIUS_MILES, zipListSchema } from '@/domain/shops/coverage';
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
import { FormRadioChips, FormTextField } from '@/src/components/ui/FormFields';
import { Screen } from '@/src/components/ui/Screen';
import { Section } from '@/src/components/ui/Section';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { createId } from '@/src/services/create-id';

const formSchema = z.object({
  details: shopDetailsSchema,
  settings: workSettingsFormSchema,
  coverage: z.discriminatedUnion('method', [
    z.object({ method: z.literal('radius'), miles: milesSchema, zips: z.string() }),
    z.object({ method: z.literal('list'), miles: z.string(), zips: zipListSchema }),
  ]),
});
const DEFAULT_VALUES = {
  details: { name: '', businessId: '', street: '', zip: '' },
  settings: getWorkSettingsFormValues(DEFAULT_WORK_SETTINGS),
  coverage: { method: 'radius' as const, miles: String(DEFAULT_RADIUS_MILES), zips: '' },
};

/** The navigator replaces this screen with Today once the profile has the new shop. */
export function CreateShopScreen(): ReactNode {
  const { t } = useTranslation();
  const [shopId] = useState(createId);
  const [isCreated, setIsCreated] = useState(false);
  const form = useZodForm(formSchema, DEFAULT_VALUES);
  const { control } = form;
  const coverageMethod = useWatch({ control, name: 'coverage.method' });

  const create = useFormAction(form, async ({ details, settings, coverage }) => {
    const coverageZips =
      coverage.method === 'list'
        ? coverage.zips
        : await fetchZipsWithin(details.zip, coverage.miles);
    await callServer('createShop', { shopId, details, settings, coverageZips });
    setIsCreated(true);
  });
  const isPending = create.isPending || isCreated;

  return (
    <Screen
      eyebrow={t('office.connect.title')}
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
          <FormRadioChips
            control={control}
            name="coverage.method"
            label={t('office.create.radius')}
            options={[
              { value: 'radius', label: t('office.create.byRadius') },
              { value: 'list', label: t('office.create.ownList') },
            ]}
            isStretched
          />
          {coverageMethod === 'list' ? (
            <ZipListField
              control={control}
              name="coverage.zips"
              label={t('office.coverage.zips')}
            />
          ) : (
            <FormTextField
              control={control}
              name="coverage.miles"
              label={t('office.coverage.radiusMiles')}
              inputMode="numeric"
            />
          )}
        </Section>
        <Section title={t('office.hours.title')}>
          <WeekHoursField />
        </Section>
      </FormProvider>
    </Screen>
  );
}
