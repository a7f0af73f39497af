import { z } from 'zod';

/** A signature is SVG path data with integer coordinates in a box of this size. */
export const SIGNATURE_WIDTH = 400;
export const SIGNATURE_HEIGHT = 200;

const MAX_SIGNATURE_LENGTH = 12_000;

export const signatureSchema = z
  .string()
  .max(MAX_SIGNATURE_LENGTH)
  .regex(/^M\d{1,3} \d{1,3}([ML]\d{1,3} \d{1,3})*$/);

/** Fractions of the pad's width and height. A finger that has left the pad gives values outside 0 to 1. */
export interface PadPoint {
  x: number;
  y: number;
}

function formatPoint({ x, y }: PadPoint): string {
  const scaleFraction = (fraction: number, size: number): number =>
    Math.round(Math.min(1, Math.max(0, fraction)) * size);
  return `${scaleFraction(x, SIGNATURE_WIDTH)} ${scaleFraction(y, SIGNATURE_HEIGHT)}`;
}

function appendSegment(signature: string, segment: string): string {
  const isFull = signature.length + segment.length > MAX_SIGNATURE_LENGTH;
  return isFull || signature.endsWith(segment) ? signature : signature + segment;
}

/** Adds a line of no length, so that a single tap draws a dot. */
export function startStroke(signature: string, point: PadPoint): string {
  return appendSegment(signature, `M${formatPoint(point)}L${formatPoint(point)}`);
}

export function extendStroke(signature: string, point: PadPoint): string {
  return appendSegment(signature, `L${formatPoint(point)}`);
}
