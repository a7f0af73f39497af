import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

const LUG_ANGLES = [0, 72, 144, 216, 288];
const WORDMARK = { start: 'LUG', end: 'LINE' };

/** A five-lug wheel on a road line. It is drawn with views, which keeps SVG out of the first load. */
export function LogoMark({ size }: { size: number }): ReactNode {
  const wheelSize = size * 0.84;
  const lugSize = size * 0.12;
  return (
    <View
      aria-hidden
      className="items-center justify-between"
      style={{ width: size, height: size }}
    >
      <View
        className="items-center justify-center rounded-full border-accent"
        style={{ width: wheelSize, height: wheelSize, borderWidth: size * 0.13 }}
      >
        {LUG_ANGLES.map((angle) => (
          <View
            key={angle}
            className="absolute rounded-full bg-text"
            style={{
              width: lugSize,
              height: lugSize,
              transform: [{ rotate: `${angle}deg` }, { translateY: -size * 0.155 }],
            }}
          />
        ))}
      </View>
      <View className="w-full rounded-full bg-text" style={{ height: size * 0.09 }} />
    </View>
  );
}

export function Logo(): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <LogoMark size={32} />
      <Text
        allowFontScaling={false}
        className="font-display text-[30px] leading-[36px] tracking-wide text-text"
      >
        {WORDMARK.start}
        <Text className="text-accent">{WORDMARK.end}</Text>
      </Text>
    </View>
  );
}
