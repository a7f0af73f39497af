import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Text as SvgText } from 'react-native-svg';
import { colors } from '@/src/constants/theme';
import { AppText } from '../ui/AppText';

const EXAMPLE_SIZE = '225/45R17';
const CENTER = { cx: 160, cy: 214 };
const LETTER_RADIUS = 158;
const DEGREES_PER_LETTER = 6.4;

/** A picture of where the size is printed on a tire's sidewall. */
export function SidewallGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-lg border border-border bg-surface">
      <AppText variant="detail" tone="muted" className="p-3 text-center">
        {t('garage.size.guide')}
      </AppText>
      <View aria-hidden className="aspect-[320/104] w-full max-w-sm self-center">
        <Svg width="100%" height="100%" viewBox="-30 0 380 124">
          <Circle
            {...CENTER}
            r={204}
            fill="none"
            stroke={colors.border}
            strokeWidth={14}
            strokeDasharray="17 7"
          />
          <Circle {...CENTER} r={200} fill={colors.card} stroke={colors.border} strokeWidth={2} />
          <Circle {...CENTER} r={132} fill={colors.page} stroke={colors.outline} strokeWidth={8} />
          {[...EXAMPLE_SIZE].map((letter, index) => (
            <G
              key={index}
              transform={`rotate(${(index - 4) * DEGREES_PER_LETTER} ${CENTER.cx} ${CENTER.cy})`}
            >
              <SvgText
                x={CENTER.cx}
                y={CENTER.cy - LETTER_RADIUS}
                textAnchor="middle"
                fontFamily="Inter_700Bold"
                fontSize={26}
                fill={/\d/.test(letter) ? colors.accent : colors.muted}
              >
                {letter}
              </SvgText>
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}
