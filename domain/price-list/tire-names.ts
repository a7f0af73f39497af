import { locateTireSize } from '@/domain/tires/tire-size';

import { extractServiceDescription } from './tire-attributes';
import { TIRE_BRANDS } from './tire-brands';

/** Either name is empty when the text does not give it. */
export interface TireNames {
  brand: string;
  model: string;
}

const KNOWN_BRAND = buildBrandPattern(TIRE_BRANDS);
/** A first word with a digit is a model code, not a maker. */
const LEADING_WORD = /^[a-zа-я]{3,}(?=[ _][^-]|-[a-zа-я])/i;
const COMPANY_SUFFIX = / t[iy]res?$/i;
/** A retailer's wording after the model: "All-Season Radial Tire". */
const CATEGORY_PHRASE =
  /(?<=\S) (?:(?:all[ -](?:season|terrain|weather)|touring|performance|traction|off-road|winter) )?(?:radial )?(?:trailer )?t[iy]res?\b/i;
/** Words for "tire" and "tubeless". */
const GENERIC_WORD = /(?<=^| )(?:t[iy]res?|llantas?|(?:авто)?шина|б[/\\]к)(?=$|[ ,])/gi;
/** The ply rating or load range attached to a size: the `/E` of `LT245/75R16/E`. */
const LEADING_LOAD_RANGE = /^[/-](?:\d{1,2}|[b-h])\b/i;
const EDGE_PUNCTUATION = /^[ ,/|_–—-]+|[ ,/|_–—-]+$/g;

function buildBrandPattern(brands: string[]): RegExp {
  const alternatives = brands.map((brand) => brand.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  return new RegExp(`(?<![a-zа-я])(?:${alternatives.join('|')})(?![a-zа-я])`, 'i');
}

function trimName(text: string): string {
  return text.replace(/\(\)/g, '').replace(/ +/g, ' ').replace(EDGE_PUNCTUATION, '');
}

/** Removes the size, any repeat of it in another spelling, and the ratings that follow. */
function removeSize(description: string): string {
  const match = locateTireSize(description);
  if (!match || 'problem' in match.result) return description;
  const { remainingText } = extractServiceDescription(match.textAfter);
  return `${match.textBefore}${removeSize(remainingText.replace(LEADING_LOAD_RANGE, ''))}`;
}

/** Returns a well-known brand as the text spells it. */
export function findKnownBrand(text: string): string | null {
  return KNOWN_BRAND.exec(text)?.[0] ?? null;
}

/**
 * Splits a product description into brand and model. Where `statedBrand` is empty, the brand is a
 * well-known one anywhere in the description, or else its first word.
 */
export function splitDescription(description: string, statedBrand: string): TireNames {
  const text = removeSize(description);
  const brand =
    statedBrand ||
    findKnownBrand(text) ||
    LEADING_WORD.exec(trimName(text.replace(GENERIC_WORD, '')))?.[0];
  if (!brand) return { brand: '', model: trimName(text) };

  const brandPattern = buildBrandPattern([brand, brand.replace(COMPANY_SUFFIX, '')]);
  const model = trimName(text.replace(brandPattern, ''))
    .replace(CATEGORY_PHRASE, '')
    .replace(GENERIC_WORD, '');
  return { brand, model: trimName(model) };
}
