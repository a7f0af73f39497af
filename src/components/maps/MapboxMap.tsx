import { isRunningInExpoGo } from 'expo';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { MAX_ZOOM } from '@/domain/geo/map-camera';
import { MAPBOX_STYLE_URL, MAPBOX_ZOOM_OFFSET, type MapboxMapProps } from './mapbox-options';
import { MarkerBadge } from './MarkerBadge';

type MapboxLibrary = typeof import('@rnmapbox/maps');

async function loadMapbox(token: string): Promise<MapboxLibrary> {
  // There the import throws, and Metro reports that as fatal rather than rejecting.
  if (isRunningInExpoGo()) throw new Error('Expo Go has no native module for @rnmapbox/maps.');
  const library = await import('@rnmapbox/maps');
  await library.setAccessToken(token);
  library.setTelemetryEnabled(false);
  return library;
}

export function MapboxMap({
  token,
  markers,
  view,
  camera,
  onCameraChange,
  isEmbedded,
  onFailure,
}: MapboxMapProps): ReactNode {
  const [Mapbox, setMapbox] = useState<MapboxLibrary | null>(null);
  const wasMovedByUser = useRef(false);
  const reportFailure = useEffectEvent(onFailure);
  // A new array makes the Camera move again, which would interrupt a drag.
  const centerCoordinate = useMemo(
    () => [camera.center.lon, camera.center.lat],
    [camera.center.lon, camera.center.lat],
  );

  useEffect(() => {
    loadMapbox(token).then(setMapbox, () => reportFailure());
  }, [token]);

  if (!Mapbox) return null;
  return (
    <Mapbox.MapView
      style={view}
      styleURL={MAPBOX_STYLE_URL}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={!isEmbedded}
      onMapLoadingError={onFailure}
      onCameraChanged={({ gestures }) => {
        if (gestures.isGestureActive) wasMovedByUser.current = true;
      }}
      onMapIdle={({ properties: { center, zoom } }) => {
        const [lon = 0, lat = 0] = center;
        if (wasMovedByUser.current)
          onCameraChange({ center: { lat, lon }, zoom: zoom - MAPBOX_ZOOM_OFFSET });
        wasMovedByUser.current = false;
      }}
    >
      <Mapbox.Camera
        centerCoordinate={centerCoordinate}
        zoomLevel={camera.zoom + MAPBOX_ZOOM_OFFSET}
        maxZoomLevel={MAX_ZOOM + MAPBOX_ZOOM_OFFSET}
        animationMode="none"
      />
      {markers.map((marker) => (
        <Mapbox.MarkerView key={marker.id} coordinate={[marker.lon, marker.lat]} allowOverlap>
          <MarkerBadge marker={marker} />
        </Mapbox.MarkerView>
      ))}
    </Mapbox.MapView>
  );
}
