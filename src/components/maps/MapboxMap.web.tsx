import type { Map as GlMap } from 'mapbox-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_ZOOM } from '@/domain/geo/map-camera';
import { MAPBOX_STYLE_URL, MAPBOX_ZOOM_OFFSET, type MapboxMapProps } from './mapbox-options';
import { MapDrawing } from './MapDrawing';
import { DestinationLines, LeaderLines, MarkerBadges, placeMarkers } from './MarkerLayers';

// mapbox-gl 2.15 has this option, but its published types omit it.
declare module 'mapbox-gl' {
  interface MapboxOptions {
    performanceMetricsCollection?: boolean;
  }
}

/**
 * Uses mapbox-gl itself, because @rnmapbox/maps' wrapper around it reports no load failure and
 * never releases its WebGL context.
 */
export function MapboxMap({
  token,
  markers,
  view,
  camera,
  onCameraChange,
  isEmbedded,
  onFailure,
}: MapboxMapProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap | null>(null);
  const reportFailure = useEffectEvent(onFailure);
  const reportMove = useEffectEvent((movedMap: GlMap) => {
    const { lat, lng: lon } = movedMap.getCenter().wrap();
    onCameraChange({ center: { lat, lon }, zoom: movedMap.getZoom() - MAPBOX_ZOOM_OFFSET });
  });

  useEffect(() => {
    async function createMap(): Promise<GlMap | undefined> {
      const library = await import('./mapbox-gl-library');
      if (!container.current) return undefined;
      const newMap = new library.Map({
        container: container.current,
        accessToken: token,
        style: MAPBOX_STYLE_URL,
        projection: { name: 'mercator' },
        maxZoom: MAX_ZOOM + MAPBOX_ZOOM_OFFSET,
        maxPitch: 0,
        dragRotate: false,
        dragPan: !isEmbedded,
        scrollZoom: false,
        performanceMetricsCollection: false,
      });
      newMap.touchZoomRotate.disableRotation();
      newMap.keyboard.disableRotation();
      newMap.on('error', () => reportFailure());
      // Only a move that the user made has an original event.
      newMap.on('move', ({ originalEvent }) => originalEvent && reportMove(newMap));
      setMap(newMap);
      return newMap;
    }
    const creation = createMap().catch(() => reportFailure());
    return () => void creation.then((createdMap) => createdMap?.remove());
  }, [token, isEmbedded]);

  const { lat, lon } = camera.center;
  useEffect(() => {
    if (!map || map.isMoving()) return;
    map.resize().jumpTo({ center: [lon, lat], zoom: camera.zoom + MAPBOX_ZOOM_OFFSET });
  }, [map, lat, lon, camera.zoom, view.width, view.height]);

  const placedMarkers = placeMarkers(markers, camera, view);
  return (
    <View className="flex-1 items-center justify-center overflow-hidden">
      <div ref={container} style={view} />
      <MapDrawing view={view}>
        <DestinationLines markers={markers} camera={camera} />
        <LeaderLines placedMarkers={placedMarkers} />
      </MapDrawing>
      <MarkerBadges placedMarkers={placedMarkers} />
    </View>
  );
}
