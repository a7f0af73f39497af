import { useEffect, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { fitCamera, type MapCamera, type Size } from '@/domain/geo/map-camera';
import { getAppEntry } from '@/src/services/app-entry';
import { useNetwork, watchReconnects } from '@/src/services/network';
import type { MapCanvasProps, MapContent } from './map-content';
import { MapboxMap } from './MapboxMap';
import { MapToolbar, TOOLBAR_HEIGHT_PX } from './MapToolbar';
import { OutlineMap } from './OutlineMap';

const DEFAULT_HEIGHT_PX = 280;

interface MapViewProps extends MapContent {
  /** `fill` takes the rest of a screen that does not scroll. */
  height?: number | 'fill';
}

function MapCanvas(props: MapCanvasProps): ReactNode {
  const { isOnline } = useNetwork();
  const [hasMapboxFailed, setHasMapboxFailed] = useState(false);
  useEffect(() => watchReconnects(() => setHasMapboxFailed(false)), []);

  const token = getAppEntry().config.mapboxToken;
  // Only the outline map can draw ZIP areas.
  if (!token || !isOnline || hasMapboxFailed || props.highlightedAreas)
    return <OutlineMap {...props} />;
  return <MapboxMap {...props} token={token} onFailure={() => setHasMapboxFailed(true)} />;
}

/** Mapbox where it can be used, else the outline map. It follows its content until the user moves it. */
export function MapView({ height = DEFAULT_HEIGHT_PX, ...content }: MapViewProps): ReactNode {
  const [view, setView] = useState<Size | null>(null);
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  const isEmbedded = height !== 'fill';
  const points = [...content.markers, ...(content.highlightedAreas ?? [])];
  const camera = view && (movedCamera ?? fitCamera(points, view));

  // A hidden screen measures 0×0, and a map mounted at that size never recovers.
  function measureView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const size = { width: layout.width, height: layout.height - TOOLBAR_HEIGHT_PX };
    if (size.width > 0 && size.height > 0) setView(size);
  }

  return (
    <View
      role="group"
      aria-label={content.label}
      className="overflow-hidden rounded-lg border border-border bg-surface"
      style={isEmbedded ? { height } : { flex: 1 }}
    >
      <View className="flex-1" onLayout={measureView}>
        {camera && (
          <>
            <View className="flex-1">
              <MapCanvas
                {...content}
                view={view}
                camera={camera}
                onCameraChange={setMovedCamera}
                isEmbedded={isEmbedded}
              />
            </View>
            <MapToolbar camera={camera} onChange={setMovedCamera} isFitted={!movedCamera} />
          </>
        )}
      </View>
    </View>
  );
}
