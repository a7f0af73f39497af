import type { GeoPoint, ZipArea } from '@/domain/geo/distance';
import type { MapCamera, Size } from '@/domain/geo/map-camera';
import type { Tone } from '@/src/constants/theme';
import type { IconName } from '../ui/Icon';

export interface MapMarker extends GeoPoint {
  id: string;
  /** Read by screen readers. */
  label: string;
  /** A word or two under the marker. */
  caption?: string;
  icon: IconName;
  tone: Tone;
  /** Draws a filled square, which sets a vehicle apart from a place without relying on colour. */
  isVehicle?: boolean;
  /** The outline map joins the marker to this point with a dashed line. */
  destination?: GeoPoint;
  onPress?: () => void;
}

export interface MapContent {
  /** Read by screen readers. */
  label: string;
  /** Where markers crowd, the earlier ones keep their positions. */
  markers: MapMarker[];
  highlightedAreas?: ZipArea[];
}

/** What each kind of map is given. `view` is never zero. */
export interface MapCanvasProps extends MapContent {
  view: Size;
  camera: MapCamera;
  onCameraChange: (camera: MapCamera) => void;
  /** True inside a scrolling screen, where a vertical drag must scroll and not pan. */
  isEmbedded: boolean;
}
