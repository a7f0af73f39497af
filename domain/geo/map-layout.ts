import type { Pixel, Size } from './map-camera';

/** A rectangle by its centre, measured from the middle of the view. */
export interface Box extends Pixel, Size {}

const RING_SPACING_PX = 24;
const RING_COUNT = 7;
const POSITIONS_PER_RING = 12;
/** The mean advance of Inter's letters and digits, rounded up. */
const CHARACTER_WIDTH_EM = 0.62;

/** No displacement, then rings of growing radius. */
const DISPLACEMENTS: Pixel[] = [
  { x: 0, y: 0 },
  ...Array.from({ length: RING_COUNT * POSITIONS_PER_RING }, (_, index) => {
    const radius = (Math.floor(index / POSITIONS_PER_RING) + 1) * RING_SPACING_PX;
    const angle = (2 * Math.PI * index) / POSITIONS_PER_RING;
    return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
  }),
];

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

/**
 * Moves each box to the nearest free position, so that markers at one address can all be tapped.
 * Earlier boxes move least. One with no free position nearby stays where it is.
 */
export function spreadBoxes<T extends Box>(boxes: T[], view: Size): T[] {
  const placedBoxes: T[] = [];
  for (const box of boxes) {
    const displace = ({ x, y }: Pixel): T => ({ ...box, x: box.x + x, y: box.y + y });
    const displacement = DISPLACEMENTS.find((candidate) =>
      isFree(displace(candidate), placedBoxes, view),
    );
    placedBoxes.push(displacement ? displace(displacement) : box);
  }
  return placedBoxes;
}

/** Keeps, in order of priority, the labels that fit in the view and touch nothing kept before. */
export function selectLabels<T extends Box>(labels: T[], obstacles: Box[], view: Size): T[] {
  const takenBoxes = [...obstacles];
  const selectedLabels: T[] = [];
  for (const label of labels) {
    if (!isFree(label, takenBoxes, view)) continue;
    takenBoxes.push(label);
    selectedLabels.push(label);
  }
  return selectedLabels;
}
