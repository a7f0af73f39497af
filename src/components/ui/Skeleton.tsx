import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';

const PULSE_TIMING = { duration: 700, useNativeDriver: Platform.OS !== 'web' };

export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const pulse = Animated.loop(
      Animated.sequence(
        [0.45, 1].map((toValue) => Animated.timing(opacity, { toValue, ...PULSE_TIMING })),
      ),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity, gap: 12 }}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-24 rounded-lg bg-card" />
      ))}
    </Animated.View>
  );
}
