import { DomainError } from '../common/domain-error';
import type { PhotoImages } from './photo';

interface ImageSize {
  width: number;
  height: number;
}

export interface JpegSettings {
  longSidePx: number;
  /** From 0 to 1. */
  quality: number;
}

/** Encodes one decoded image as a base64 JPEG. */
type JpegEncoder = (settings: JpegSettings) => Promise<string>;

interface SizeBudget {
  maxBytes: number;
  /** Tried in order. Quality drops before size, so that sidewall print stays legible. */
  attempts: JpegSettings[];
}

const FULL_BUDGET: SizeBudget = {
  maxBytes: 330_000,
  attempts: [
    { longSidePx: 1600, quality: 0.75 },
    { longSidePx: 1600, quality: 0.55 },
    { longSidePx: 1600, quality: 0.35 },
    { longSidePx: 1200, quality: 0.35 },
    { longSidePx: 800, quality: 0.35 },
  ],
};

const THUMBNAIL_BUDGET: SizeBudget = {
  maxBytes: 16_000,
  attempts: [
    { longSidePx: 280, quality: 0.6 },
    { longSidePx: 160, quality: 0.4 },
  ],
};

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** Scales `size` down to `longSidePx`. A smaller image keeps its size. */
export function fitImageSize({ width, height }: ImageSize, longSidePx: number): ImageSize {
  const scale = Math.min(1, longSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

async function encodeWithinBudget(encodeJpeg: JpegEncoder, budget: SizeBudget): Promise<string> {
  for (const settings of budget.attempts) {
    const base64 = await encodeJpeg(settings);
    if (base64.length * BYTES_PER_BASE64_CHARACTER <= budget.maxBytes) return base64;
  }
  throw new DomainError('photos.errors.unreadable');
}

export async function shrinkPhoto(encodeJpeg: JpegEncoder): Promise<PhotoImages> {
  return {
    full: await encodeWithinBudget(encodeJpeg, FULL_BUDGET),
    thumbnail: await encodeWithinBudget(encodeJpeg, THUMBNAIL_BUDGET),
  };
}
