import { normalizeDigits } from '../common/normalize-digits';
import { locateTireSize } from './tire-size';

export const SIZE_DIMENSIONS = ['width', 'aspect', 'rim'] as const;
export type SizeDimension = (typeof SIZE_DIMENSIONS)[number];

interface SizeEdit {
  sizeText: string;
  /** The input that should have the focus after the edit. */
  focusedDimension: SizeDimension;
}

const SIZE_TEXT_PARTS = /^([^/R]*)\/?([^R]*)R?(.*)$/;
const SEPARATORS = /[\s/RZ-]/g;

/** Splits a size, complete or not, into the texts of its three inputs. */
export function splitSizeText(sizeText: string): Record<SizeDimension, string> {
  const [, width = '', aspect = '', rim = ''] = SIZE_TEXT_PARTS.exec(sizeText) ?? [];
  return { width, aspect, rim };
}

function getFocusedDimension(dimension: SizeDimension, text: string): SizeDimension {
  if (/\dR$/.test(text)) return 'rim';
  if (dimension === 'width' && /^[A-Z]*\d{3}$/.test(text)) return 'aspect';
  if (dimension === 'aspect' && /^\d{2}$/.test(text)) return 'rim';
  return dimension;
}

/** Applies the new text of one input. A whole size, pasted into any input, replaces all three. */
export function editSizeText(sizeText: string, dimension: SizeDimension, input: string): SizeEdit {
  const texts = splitSizeText(sizeText);
  const text = normalizeDigits(input).toUpperCase();
  const isDeletion = texts[dimension].length > text.length && texts[dimension].startsWith(text);

  const wholeSize = locateTireSize(text)?.result;
  if (wholeSize && 'size' in wholeSize)
    return { sizeText: wholeSize.size, focusedDimension: 'rim' };
  // A size that search does not support stays as written, for a request for quotes.
  if (wholeSize && text.includes('R')) return { sizeText: text, focusedDimension: 'rim' };

  texts[dimension] = text.replace(SEPARATORS, '');
  return {
    sizeText: `${texts.width}/${texts.aspect}R${texts.rim}`,
    focusedDimension: isDeletion ? dimension : getFocusedDimension(dimension, text),
  };
}
