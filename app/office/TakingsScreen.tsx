import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '@/domain/common/local-date';
import { MINUTE_MS } from '@/domain/common/time';
import type { Shop } from '@/domain/shops/shop';
import { getPeriodRange, TAKINGS_PERIODS, type TakingsPeriod } from '@/domain/takings/periods';
import { queryTakingsDays } from '@/domain/takings/queries';
import { callServer } from '@/src/api/call-server';
import { NoGatewayAlert } from '@/src/components/payments/NoGatewayAlert';
import { TakingsReport } from '@/src/components/takings/TakingsReport';
import { UnpaidJobs } from '@/src/components/takings/UnpaidJobs';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { RadioChips } from '@/src/components/ui/Chips';
import { Loaded } from '@/src/components/ui/Loaded';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { useAction } from '@/src/hooks/useAction';
import { useLiveQuery } from '@/src/hooks/useLive';
import { useNow } from '@/src/hooks/useNow';
import { useShop } from '@/src/hooks/useShop';
import { saveFile } from '@/src/services/save-file';

function ShopTakings({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<TakingsPeriod>('week');
  const today = getLocalDate(useNow(MINUTE_MS), shop.location.timeZone);
  const range = getPeriodRange(period, today);
  const days = useLiveQuery(queryTakingsDays(shop.id, range.from, range.to));
  const exportCsv = useAction(async () => {
    const { csv } = await callServer('exportTakings', range);
    const name = `takings-${range.from}-to-${range.to}.csv`;
    await saveFile({ name, mimeType: 'text/csv', text: csv });
  });

  return (
    <Screen
      eyebrow={t('office.hub.title')}
      title={t('payments.takings.title')}
      footer={
        Boolean(days.data?.length) && (
          <ActionButton
            label={t('payments.takings.export')}
            icon="download"
            variant="secondary"
            action={exportCsv}
          />
        )
      }
    >
      <NoGatewayAlert />
      <RadioChips
        label={t('payments.takings.period')}
        isLabelHidden
        isStretched
        options={TAKINGS_PERIODS.map((value) => ({
          value,
          label: t(`payments.takings.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <Loaded source={days}>{(data) => <TakingsReport days={data} range={range} />}</Loaded>
      <UnpaidJobs shopId={shop.id} />
    </Screen>
  );
}

export function TakingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadedScreen source={useShop()} title={t('payments.takings.title')}>
      {(shop) => <ShopTakings shop={shop} />}
    </LoadedScreen>
  );
}
