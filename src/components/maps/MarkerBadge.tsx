import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from '@/domain/geo/map-camera';
import { estimateTextWidth } from '@/domain/geo/map-layout';
import { colors, TEXT_COLORS, TONE_COLORS } from '@/src/constants/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { MapMarker } from './map-content';

const TARGET_PX = 44;
const CAPTION_FONT_SIZE = 12;
const CAPTION_PADDING_PX = 12;
const CAPTION_OVERHANG_PX = 14;
const MAX_CAPTION_WIDTH_PX = 128;
const TARGET_CLASSES = 'h-[44px] w-[44px] items-center justify-center';

/** Returns a marker's layout size. Its caption adds `overhangPx` below the tap target. */
export function measureMarker({ caption }: MapMarker): Size & { overhangPx: number } {
  const captionWidth = estimateTextWidth(caption ?? '', CAPTION_FONT_SIZE) + CAPTION_PADDING_PX;
  const overhangPx = caption ? CAPTION_OVERHANG_PX : 0;
  return {
    width: Math.max(TARGET_PX, Math.min(MAX_CAPTION_WIDTH_PX, captionWidth)),
    height: TARGET_PX + overhangPx,
    overhangPx,
  };
}

function MarkerFace({ marker }: { marker: MapMarker }): ReactNode {
  const { icon, tone, caption, isVehicle } = marker;
  return (
    <>
      <View
        className={`h-[32px] w-[32px] items-center justify-center border-2 ${isVehicle ? 'rounded-lg' : 'rounded-full'}`}
        style={
          isVehicle
            ? { backgroundColor: TEXT_COLORS[tone], borderColor: colors.page }
            : { backgroundColor: colors.page, borderColor: TONE_COLORS[tone] }
        }
      >
        <Icon name={icon} size={16} tone={isVehicle ? 'onAccent' : tone} />
      </View>
      {caption ? (
        <View
          aria-hidden
          className="pointer-events-none absolute top-[40px] items-center"
          style={{ width: MAX_CAPTION_WIDTH_PX }}
        >
          <View className="max-w-full rounded bg-page px-1.5">
            <AppText variant="caption" isBold numberOfLines={1} allowFontScaling={false}>
              {caption}
            </AppText>
          </View>
        </View>
      ) : null}
    </>
  );
}

/** A marker as both kinds of map draw it. */
export function MarkerBadge({ marker }: { marker: MapMarker }): ReactNode {
  return marker.onPress ? (
    <Touchable aria-label={marker.label} onPress={marker.onPress} className={TARGET_CLASSES}>
      <MarkerFace marker={marker} />
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={marker.label} className={TARGET_CLASSES}>
      <MarkerFace marker={marker} />
    </View>
  );
}
