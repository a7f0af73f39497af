import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type Tone } from '@/src/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface TimelineStep {
  label: string;
  /** When it happened, or what is awaited. */
  detail?: string;
  isReached: boolean;
  tone?: Tone;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  return (
    <View role="list" aria-live="polite" className="rounded-lg border border-border bg-surface p-4">
      {steps.map(({ label, detail, isReached, tone = 'success' }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={index} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <View
                className={`h-[22px] w-[22px] items-center justify-center rounded-full ${isReached ? '' : 'border-2 border-outline'}`}
                style={isReached && { backgroundColor: TONE_COLORS[tone] }}
              >
                {isReached && (
                  <Icon name={tone === 'danger' ? 'x' : 'check'} size={14} tone="onAccent" />
                )}
              </View>
              {!isLast && <View className="w-0.5 flex-1 bg-border" />}
            </View>
            <View
              className={`flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3 ${isLast ? '' : 'pb-4'}`}
            >
              <AppText isBold={isReached} tone={isReached ? 'neutral' : 'muted'} className="shrink">
                {label}
              </AppText>
              <AppText variant="detail" tone="muted" className="shrink">
                {detail}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}
