import type { MapCanvasProps } from './map-content';

export const MAPBOX_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';

/** Mapbox's world is 512 px wide at zoom 0, twice that of a MapCamera. */
export const MAPBOX_ZOOM_OFFSET = -1;

export interface MapboxMapProps extends MapCanvasProps {
  token: string;
  onFailure: () => void;
}
