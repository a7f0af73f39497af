import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getLocalDate, type LocalDate } from '@/domain/common/local-date';
import { MINUTE_MS } from '@/domain/common/time';
import {
  blockTermsSchema,
  listBlockResources,
  listBlockStarts,
  MAX_BLOCK_MIN,
} from '@/domain/dispatch/blocked-time';
import { getOpeningRange } from '@/domain/scheduling/opening-hours';
import type { Shop } from '@/domain/shops/shop';
import { callServer } from '@/src/api/call-server';
import { TimeGrid } from '@/src/components/scheduling/TimeGrid';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Field } from '@/src/components/ui/Field';
import { FormRadioChips, FormTextField } from '@/src/components/ui/FormFields';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { showToast } from '@/src/components/ui/Toast';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useNow } from '@/src/hooks/useNow';
import { useShop } from '@/src/hooks/useShop';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { useFormat } from '@/src/i18n/useFormat';
import { createId } from '@/src/services/create-id';

const DURATIONS_MIN = [30, 60, 90, 120, 180, 240];
const DEFAULT_DURATION_MIN = 60;

function BlockTimeForm({ shop, chosenDate }: { shop: Shop; chosenDate?: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatLocalDate } = useFormat();
  const goBack = useGoBack();
  const now = useNow(MINUTE_MS);
  const { timeZone } = shop.location;
  const date = chosenDate ?? getLocalDate(now, timeZone);
  const opening = getOpeningRange(shop, date, timeZone);
  const starts = opening ? listBlockStarts(opening, now) : [];
  const resources = listBlockResources(shop);

  const [blockId] = useState(createId);
  const form = useZodForm(blockTermsSchema, {
    resource: resources[0] ?? 'all',
    slotStart: starts[0] ?? now,
    durationMin: DEFAULT_DURATION_MIN,
    note: '',
  });
  const { control } = form;
  const blocksAllResources = useWatch({ control, name: 'resource' }) === 'all';
  const save = useFormAction(form, async (terms) => {
    await callServer('blockTime', { blockId, ...terms });
    showToast(t('dispatch.block.done'));
    goBack();
  });

  const header = { eyebrow: formatLocalDate(date, 'day'), title: t('dispatch.block.title') };
  if (starts.length === 0) {
    return (
      <Screen {...header}>
        <EmptyState icon="calendar" title={t('dispatch.block.closed')}>
          <Button label={t('common.goBack')} variant="secondary" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      detail={t('dispatch.block.detail')}
      hasUnsavedChanges={form.formState.dirtyFields.note === true && !save.isPending}
      footer={<ActionButton label={header.title} icon="slash" action={save} />}
    >
      <FormRadioChips
        control={control}
        name="resource"
        label={t('dispatch.block.what')}
        hint={blocksAllResources ? t('dispatch.block.bookingsStand') : undefined}
        options={resources.map((value) => ({
          value,
          label: t(`dispatch.block.resource.${value}`),
        }))}
        isStretched
      />
      <Controller
        control={control}
        name="slotStart"
        render={({ field: { value, onChange } }) => (
          <Field label={t('dispatch.block.from')}>
            <TimeGrid slotStarts={starts} timeZone={timeZone} value={value} onChange={onChange} />
          </Field>
        )}
      />
      <FormRadioChips
        control={control}
        name="durationMin"
        label={t('dispatch.block.length')}
        options={[
          ...DURATIONS_MIN.map((value) => ({ value, label: formatDuration(value) })),
          { value: MAX_BLOCK_MIN, label: t('dispatch.block.untilClosing') },
        ]}
        isStretched
      />
      <FormTextField control={control} name="note" label={t('dispatch.block.note')} />
    </Screen>
  );
}

export function BlockTimeScreen({ route }: StaticScreenProps<{ date: LocalDate }>): ReactNode {
  const { t } = useTranslation();
  // The date comes from the web address, which anyone can mistype.
  const chosenDate = z.iso.date().safeParse(route.params.date).data;
  return (
    <LoadedScreen source={useShop()} title={t('dispatch.block.title')}>
      {(shop) => <BlockTimeForm shop={shop} chosenDate={chosenDate} />}
    </LoadedScreen>
  );
}
