import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  getScaleBar,
  MAX_ZOOM,
  MIN_ZOOM,
  zoomCamera,
  type MapCamera,
} from '@/domain/geo/map-camera';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export const TOOLBAR_HEIGHT_PX = 56;
const MAX_SCALE_WIDTH_PX = 100;

interface MapToolbarProps {
  camera: MapCamera;
  /** Null asks for the camera that shows everything. */
  onChange: (camera: MapCamera | null) => void;
  isFitted: boolean;
}

/** The scale and zoom controls. They render below the map, where they can cover no marker. */
export function MapToolbar({ camera, onChange, isFitted }: MapToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { miles, widthPx } = getScaleBar(camera, MAX_SCALE_WIDTH_PX);
  return (
    <View
      className="flex-row items-center gap-1.5 border-t border-border bg-surface px-1.5"
      style={{ height: TOOLBAR_HEIGHT_PX }}
    >
      <View className="flex-1 px-1.5">
        <AppText variant="caption" tone="muted" isBold numberOfLines={1}>
          {t('maps.scale', { miles: formatNumber(miles) })}
        </AppText>
        <View className="h-1.5 border-x-2 border-b-2 border-muted" style={{ width: widthPx }} />
      </View>
      <IconButton
        icon="maximize"
        label={t('maps.showAll')}
        isDisabled={isFitted}
        onPress={() => onChange(null)}
      />
      <IconButton
        icon="minus"
        label={t('maps.zoomOut')}
        isDisabled={camera.zoom <= MIN_ZOOM}
        onPress={() => onChange(zoomCamera(camera, -1))}
      />
      <IconButton
        icon="plus"
        label={t('maps.zoomIn')}
        isDisabled={camera.zoom >= MAX_ZOOM}
        onPress={() => onChange(zoomCamera(camera, 1))}
      />
    </View>
  );
}
