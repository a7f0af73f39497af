import type { MapCamera, Size } from './map-camera';
import { isInView } from './map-layout';
import { getTilePlacement, type MapLabel, type MapTile } from './map-tile';

/** A name nearer to the edge than this would be cut off. */
const TOWN_LABEL_SIZE: Size = { width: 110, height: 30 };

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/**
 * Lists the tile's labels that are in view, in view pixels. A town whose centre is out of view is
 * named among its visible ZIPs, so that a close view of a large city still says where it is.
 */
export function listVisibleLabels(tile: MapTile, camera: MapCamera, view: Size): MapLabel[] {
  const { x, y, scale } = getTilePlacement(tile.key, camera);
  const labels = tile.labels.map((label) => ({
    ...label,
    x: x + label.x * scale,
    y: y + label.y * scale,
  }));
  const visibleZips = labels.filter((label) => label.kind === 'zip' && isInView(label, view));

  function moveIntoView(label: MapLabel): MapLabel {
    if (label.kind === 'zip' || isInView({ ...label, ...TOWN_LABEL_SIZE }, view)) return label;
    const zips = visibleZips.filter(({ town }) => town === label.text);
    if (zips.length === 0) return label;
    return { ...label, x: getMean(zips.map((zip) => zip.x)), y: getMean(zips.map((zip) => zip.y)) };
  }

  return labels.map(moveIntoView).filter((label) => isInView(label, view));
}
