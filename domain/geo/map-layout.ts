import type { Pixel, Size } from './map-camera';

/** A rectangle by its centre, measured from the middle of the view. */
export interface Box extends Pixel, Size {}

const RING_SPACING_PX = 16;
const MAX_MARKER_SHIFT_PX = 160;
const POSITIONS_PER_RING = 12;
/** The mean advance of Inter's letters and digits, rounded up. */
const CHARACTER_WIDTH_EM = 0.62;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_EM;
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) * 2 < first.width + second.width &&
    Math.abs(first.y - second.y) * 2 < first.height + second.height
  );
}

export function isInView(
  { x, y, width = 0, height = 0 }: Pixel & Partial<Size>,
  view: Size,
): boolean {
  return Math.abs(x) * 2 + width <= view.width && Math.abs(y) * 2 + height <= view.height;
}

function isFree(box: Box, takenBoxes: Box[], view: Size): boolean {
  return isInView(box, view) && !takenBoxes.some((taken) => doBoxesOverlap(box, taken));
}

/** Returns `box` at the nearest free position within `maxShiftPx`, searching in growing rings. */
function findFreePosition<T extends Box>(
  box: T,
  maxShiftPx: number,
  takenBoxes: Box[],
  view: Size,
): T | null {
  if (isFree(box, takenBoxes, view)) return box;
  for (let radius = RING_SPACING_PX; radius <= maxShiftPx; radius += RING_SPACING_PX) {
    for (let index = 0; index < POSITIONS_PER_RING; index += 1) {
      const angle = (2 * Math.PI * index) / POSITIONS_PER_RING;
      const x = box.x + radius * Math.sin(angle);
      const y = box.y - radius * Math.cos(angle);
      const movedBox = { ...box, x, y };
      if (isFree(movedBox, takenBoxes, view)) return movedBox;
    }
  }
  return null;
}

/**
 * Moves each box to the nearest free position, so that markers at one address can all be tapped.
 * Earlier boxes move least. One with no free position nearby stays where it is.
 */
export function spreadBoxes<T extends Box>(boxes: T[], view: Size): T[] {
  const placedBoxes: T[] = [];
  for (const box of boxes) {
    placedBoxes.push(findFreePosition(box, MAX_MARKER_SHIFT_PX, placedBoxes, view) ?? box);
  }
  return placedBoxes;
}

/**
 * Keeps, in order of priority, the labels that fit in the view and touch nothing kept before. Only
 * a label under one of `markers` may move, since that names the very place that the user looks at.
 */
export function selectLabels<T extends Box & { maxShiftPx: number }>(
  labels: T[],
  markers: Box[],
  view: Size,
): T[] {
  const selectedLabels: T[] = [];
  for (const label of labels.filter(({ x, y }) => isInView({ x, y }, view))) {
    const isUnderMarker = markers.some((marker) => doBoxesOverlap(label, marker));
    const takenBoxes = [...markers, ...selectedLabels];
    const placedLabel = findFreePosition(
      label,
      isUnderMarker ? label.maxShiftPx : 0,
      takenBoxes,
      view,
    );
    if (placedLabel) selectedLabels.push(placedLabel);
  }
  return selectedLabels;
}
