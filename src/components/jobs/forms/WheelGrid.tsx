import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WHEELS, type Wheel } from '@/domain/jobs/answers';
import { AppText } from '../../ui/AppText';

/** One cell for each wheel, laid out as the car is seen from above, in every language. */
export function WheelGrid({ children }: { children: (wheel: Wheel) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2.5" style={{ direction: 'ltr' }}>
      {WHEELS.map((wheel) => (
        <View
          key={wheel}
          className="shrink grow basis-2/5 gap-2 rounded-lg border border-border bg-surface p-3"
        >
          <AppText isBold>{t(`fitter.wheels.${wheel}`)}</AppText>
          {children(wheel)}
        </View>
      ))}
    </View>
  );
}
