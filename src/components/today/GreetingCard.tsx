import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFirstName } from '@/domain/account/profile';
import type { Instant } from '@/domain/common/time';
import type { DaySummary } from '@/domain/jobs/day-plan';
import { useProfile } from '@/src/auth/useSession';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Divider } from '../ui/Divider';
import { ShiftSwitch } from './ShiftSwitch';

function Counter({ label, count }: { label: string; count: number }): ReactNode {
  return (
    <View accessible className="flex-1 items-center">
      <AppText variant="heading" tone="accent">
        {count}
      </AppText>
      <AppText variant="detail" tone="muted" className="text-center">
        {label}
      </AppText>
    </View>
  );
}

interface GreetingCardProps {
  summary: DaySummary;
  now: Instant;
  timeZone: string | undefined;
}

export function GreetingCard({ summary, now, timeZone }: GreetingCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const { name } = useProfile();
  return (
    <Card>
      <ScreenHeader
        eyebrow={formatInstant(now, 'day', timeZone)}
        title={t('fitter.today.greeting', { name: getFirstName(name) })}
      />
      <Divider />
      <ShiftSwitch />
      <Divider />
      <View className="flex-row gap-2">
        <Counter label={t('fitter.today.active')} count={summary.activeCount} />
        <View className="my-2 w-px bg-border" />
        <Counter label={t('fitter.today.toDo')} count={summary.toDoCount} />
        <View className="my-2 w-px bg-border" />
        <Counter label={t('fitter.today.done')} count={summary.doneCount} />
      </View>
    </Card>
  );
}
