import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { isRightToLeft } from '@/domain/common/languages';
import { colors } from '@/src/constants/theme';
import { useLanguage } from '@/src/i18n/language';

const CHART_HEIGHT = 142;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 48;

interface ChartBarsProps {
  amountsCents: number[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function getBarColor(amountCents: number, isSelected: boolean): string {
  if (isSelected) return colors.text;
  if (amountCents === 0) return colors.border;
  return amountCents < 0 ? colors.danger : colors.accent;
}

/** Draws one path for each color, because a view for each day of a year is slow to render. */
export function ChartBars({ amountsCents, selectedIndex, onSelect }: ChartBarsProps): ReactNode {
  const [width, setWidth] = useState(0);
  const isMirrored = isRightToLeft(useLanguage());
  const columnWidth = width / amountsCents.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.75);
  const lowestCents = Math.min(0, ...amountsCents);
  const pixelsPerCent =
    (CHART_HEIGHT - MIN_BAR_HEIGHT) / (Math.max(1, ...amountsCents) - lowestCents);

  /** Converts between a distance from the leading edge and one from the left edge. */
  function mirrorX(x: number): number {
    return isMirrored ? width - x : x;
  }

  const pathsByColor = new Map<string, string>();
  for (const [index, amountCents] of amountsCents.entries()) {
    const color = getBarColor(amountCents, index === selectedIndex);
    const left = mirrorX((index + 0.5) * columnWidth) - barWidth / 2;
    const bottom = CHART_HEIGHT - (Math.min(0, amountCents) - lowestCents) * pixelsPerCent;
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(amountCents) * pixelsPerCent);
    const barPath = `M${left} ${bottom}v${-height}h${barWidth}v${height}z`;
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + barPath);
  }

  function selectTappedBar({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor(mirrorX(nativeEvent.locationX) / columnWidth);
    if (index >= 0 && index < amountsCents.length) onSelect(index);
  }

  return (
    <View
      aria-hidden
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponderCapture={() => true}
      onResponderRelease={selectTappedBar}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {[...pathsByColor].map(([color, path]) => (
          <Path key={color} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
