import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLocalDate, type LocalDate } from '@/domain/common/local-date';
import { MINUTE_MS } from '@/domain/common/time';
import { getDayRange } from '@/domain/dispatch/day-board';
import { queryBlockedTimes } from '@/domain/dispatch/queries';
import type { Shop } from '@/domain/shops/shop';
import { BlockedTimeList } from '@/src/components/dispatch/BlockedTimeList';
import { DaySwitcher } from '@/src/components/dispatch/DaySwitcher';
import { DispatchAlerts } from '@/src/components/dispatch/DispatchAlerts';
import { DispatchBoard } from '@/src/components/dispatch/DispatchBoard';
import { LiveMapView } from '@/src/components/dispatch/LiveMapView';
import { useDayRoster } from '@/src/components/dispatch/useDayRoster';
import { Button } from '@/src/components/ui/Button';
import { Loaded } from '@/src/components/ui/Loaded';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { SplitView } from '@/src/components/ui/SplitView';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useLiveQuery } from '@/src/hooks/useLive';
import { useNow } from '@/src/hooks/useNow';
import { useShop } from '@/src/hooks/useShop';

function DispatchView({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { timeZone } = shop.location;
  const today = getLocalDate(useNow(MINUTE_MS), timeZone);
  // Null follows today, so that a screen left open overnight moves on with it.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const date = chosenDate ?? today;
  const openDate = (nextDate: LocalDate): void =>
    setChosenDate(nextDate === today ? null : nextDate);
  const roster = useDayRoster(date, timeZone);
  const { start, end } = getDayRange(date, timeZone);
  const blockedTimes = useLiveQuery(queryBlockedTimes(shop.id, start, end));

  return (
    <SplitView
      detail={<LiveMapView shop={shop} date={date} />}
      placeholder={t('dispatch.map.title')}
    >
      <Screen eyebrow={shop.name} title={t('common.tabs.Dispatch')}>
        <DaySwitcher date={date} today={today} onChange={openDate} />
        <View className="flex-row flex-wrap gap-2">
          {!isWide && (
            <Button
              label={t('dispatch.map.title')}
              icon="map"
              variant="secondary"
              size="small"
              className="grow"
              onPress={() => navigation.navigate('LiveMap')}
            />
          )}
          <Button
            label={t('dispatch.block.title')}
            icon="slash"
            variant="secondary"
            size="small"
            className="grow"
            isDisabled={date < today}
            onPress={() => navigation.navigate('BlockTime', { date })}
          />
        </View>
        <DispatchAlerts shop={shop} date={date} onOpenDate={openDate} />
        <Loaded source={roster}>
          {(dayRoster) => (
            <>
              <BlockedTimeList source={blockedTimes} timeZone={timeZone} />
              <DispatchBoard shop={shop} date={date} {...dayRoster} />
            </>
          )}
        </Loaded>
      </Screen>
    </SplitView>
  );
}

export function DispatchScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadedScreen source={useShop()} title={t('common.tabs.Dispatch')}>
      {(shop) => <DispatchView shop={shop} />}
    </LoadedScreen>
  );
}
