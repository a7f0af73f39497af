import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from './AppText';

interface TotalBlockProps {
  label: string;
  cents: number;
  detail?: string;
}

export function TotalBlock({ label, cents, detail }: TotalBlockProps): ReactNode {
  const { formatMoney } = useFormat();
  return (
    <View accessible className="items-center rounded-lg bg-accent p-4">
      <AppText variant="detail" tone="onAccent" isBold className="text-center">
        {label}
      </AppText>
      <AppText variant="total" tone="onAccent">
        {formatMoney(cents)}
      </AppText>
      {detail ? (
        <AppText variant="detail" tone="onAccent" className="text-center">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}
