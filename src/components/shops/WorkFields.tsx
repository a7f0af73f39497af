import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WORK_KINDS } from '@/domain/requests/categories';
import { MAX_BAYS_OR_VANS, type WorkSettingsFormValues } from '@/domain/shops/work-settings';
import { useCapabilities } from '@/src/hooks/useCapabilities';
import { Alert } from '../ui/Alert';
import { RadioChips } from '../ui/Chips';
import { FormCheckboxChips, FormStepper, FormSwitch, FormTextField } from '../ui/FormFields';

const WORKPLACES = ['shop', 'mobile', 'both'] as const;
type Workplace = (typeof WORKPLACES)[number];

function getWorkplace({ bayCount, vanCount }: WorkSettingsFormValues): Workplace {
  if (vanCount === 0) return 'shop';
  return bayCount === 0 ? 'mobile' : 'both';
}

/** Kinds of work, bays, vans and payment, in the `settings` part of the surrounding form. */
export function WorkFields(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<{ settings: WorkSettingsFormValues }>();
  const settings = useWatch({ control, name: 'settings' });
  const cannotBePaid =
    useCapabilities().data?.hasPaymentGateway === false && !settings.payOnDayAllowed;

  function changeWorkplace(workplace: Workplace): void {
    setValue('settings.bayCount', workplace === 'mobile' ? 0 : settings.bayCount || 1, {
      shouldDirty: true,
    });
    setValue('settings.vanCount', workplace === 'shop' ? 0 : settings.vanCount || 1, {
      shouldDirty: true,
    });
    // A mistyped callout would otherwise block saving from a field that is no longer shown.
    if (workplace === 'shop') setValue('settings.calloutCents', '', { shouldDirty: true });
  }

  return (
    <>
      <FormCheckboxChips
        control={control}
        name="settings.kinds"
        label={t('office.work.kinds')}
        options={WORK_KINDS.map((value) => ({ value, label: t(`common.workKind.${value}`) }))}
        isStretched
      />
      <RadioChips
        label={t('office.work.workplace')}
        options={WORKPLACES.map((value) => ({
          value,
          label: t(`office.work.workplaces.${value}`),
        }))}
        value={getWorkplace(settings)}
        onChange={changeWorkplace}
        isStretched
      />
      {settings.bayCount > 0 && (
        <FormStepper
          control={control}
          name="settings.bayCount"
          label={t('office.work.bays')}
          min={1}
          max={MAX_BAYS_OR_VANS}
        />
      )}
      {settings.vanCount > 0 && (
        <>
          <FormStepper
            control={control}
            name="settings.vanCount"
            label={t('office.work.vans')}
            min={1}
            max={MAX_BAYS_OR_VANS}
          />
          <FormTextField
            control={control}
            name="settings.calloutCents"
            label={t('office.work.callout')}
            hint={t('office.work.calloutHint')}
            keyboardType="decimal-pad"
          />
        </>
      )}
      <FormSwitch
        control={control}
        name="settings.payOnDayAllowed"
        label={t('common.payOnDay')}
        detail={t('office.work.payOnDayDetail')}
      />
      {cannotBePaid && (
        <Alert tone="warning" message={t('office.checklist.steps.payment.detail')} />
      )}
    </>
  );
}
