import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Shop } from '@/domain/shops/shop';
import {
  getWorkSettingsFormValues,
  NOTICE_OPTIONS_MIN,
  workSettingsFormSchema,
} from '@/domain/shops/work-settings';
import { ClosedDatesField } from '@/src/components/shops/ClosedDatesField';
import { SettingsForm } from '@/src/components/shops/SettingsForm';
import { useLiveForm } from '@/src/components/shops/useLiveForm';
import { WeekHoursField } from '@/src/components/shops/WeekHoursField';
import { WorkFields } from '@/src/components/shops/WorkFields';
import { FormRadioChips } from '@/src/components/ui/FormFields';
import { LoadedScreen } from '@/src/components/ui/Screen';
import { Section } from '@/src/components/ui/Section';
import { useShop } from '@/src/hooks/useShop';
import { useFormat } from '@/src/i18n/useFormat';

const formSchema = z.object({ settings: workSettingsFormSchema });

function HoursEditor({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const form = useLiveForm(formSchema, { settings: getWorkSettingsFormValues(shop) });
  return (
    <SettingsForm
      shop={shop}
      title={t('office.menu.Hours.title')}
      detail={t('office.hours.detail')}
      form={form}
      getChanges={({ settings }) => settings}
    >
      <Section title={t('office.hours.title')}>
        <WeekHoursField />
        <FormRadioChips
          control={form.control}
          name="settings.noticeMin"
          label={t('office.hours.notice')}
          options={NOTICE_OPTIONS_MIN.map((value) => ({
            value,
            label: value === 0 ? t('office.hours.noNotice') : formatDuration(value),
          }))}
          isStretched
        />
      </Section>
      <Section title={t('office.hours.closedDates')}>
        <ClosedDatesField timeZone={shop.location.timeZone} />
      </Section>
      <Section title={t('office.work.title')}>
        <WorkFields />
      </Section>
    </SettingsForm>
  );
}

export function HoursScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadedScreen source={useShop()} title={t('office.menu.Hours.title')}>
      {(shop) => <HoursEditor shop={shop} />}
    </LoadedScreen>
  );
}
