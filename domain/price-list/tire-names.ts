import { locateTireSize } from '@/domain/tires/tire-size';

import { extractServiceDescription } from './tire-attributes';
import { TIRE_BRANDS } from './tire-brands';

/** Returns the first brand in `text`, as the text spells it. */
export type BrandFinder = (text: string) => string | null;

const COMPANY_SUFFIX = / t[iy]res?$/i;
/** A retailer's wording after the model: "All-Season Radial Tire". */
const CATEGORY_PHRASE =
  /(?<=\S) (?:(?:all[ -](?:season|terrain|weather)|touring|performance|traction|off-road|winter) )?(?:radial )?(?:trailer )?t[iy]res?\b/i;
/** Words for "tire" and "tubeless". */
const GENERIC_WORD = /(?<=^| )(?:t[iy]res?|llantas?|(?:авто)?шина|б[/\\]к)(?=$|[ ,])/gi;
/** The ply rating or load range attached to a size: the `/E` of `LT245/75R16/E`. */
const LEADING_LOAD_RANGE = /^[/-](?:\d{1,2}|[b-h])\b/i;
/** Russian for "studded" and "studless", which alone name no model. */
const STUD_WORD = /^(?:шип|лип)\S*$/i;
// The lookbehind keeps a long run in the middle from being rescanned at each of its characters.
const EDGE_PUNCTUATION = /^[ ,/|_–—-]+|(?<![ ,/|_–—-])[ ,/|_–—-]+$/g;
/** Each removal searches the rest of the description again. */
const MAX_SIZE_SPELLINGS = 4;

function buildBrandPattern(brands: string[]): RegExp {
  const alternatives = brands.map((brand) => brand.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  return new RegExp(`(?<![a-zа-я])(?:${alternatives.join('|')})(?![a-zа-я])`, 'i');
}

function trimName(text: string): string {
  return text.replace(/\(\)/g, '').replace(/ +/g, ' ').replace(EDGE_PUNCTUATION, '');
}

/** Removes the size, any repeat of it in another spelling, and the ratings that follow. */
function removeSize(description: string, maxCount = MAX_SIZE_SPELLINGS): string {
  const match = maxCount > 0 && locateTireSize(description);
  if (!match || 'problem' in match.result) return description;
  const { remainingText } = extractServiceDescription(match.textAfter);
  return match.textBefore + removeSize(remainingText.replace(LEADING_LOAD_RANGE, ''), maxCount - 1);
}

/** Only listed names count: a description's first word is as often a model or a misspelling. */
export function createBrandFinder(extraBrands: string[] = []): BrandFinder {
  const pattern = buildBrandPattern([...extraBrands, ...TIRE_BRANDS]);
  return (text) => pattern.exec(text)?.[0] ?? null;
}

/** Suppliers often repeat the brand in the model column: "Acme", "Acme Tour". */
export function removeBrandPrefix(model: string, brand: string): string {
  const prefix = `${brand} `;
  return model.toLowerCase().startsWith(prefix.toLowerCase()) ? model.slice(prefix.length) : model;
}

/** Returns what a product description says besides its size, ratings and `brand`. */
export function extractModel(description: string, brand: string): string {
  const brandPattern = buildBrandPattern([brand, brand.replace(COMPANY_SUFFIX, '')]);
  const model = trimName(removeSize(description).replace(brandPattern, ''))
    .replace(CATEGORY_PHRASE, '')
    .replace(GENERIC_WORD, '');
  return trimName(model).replace(STUD_WORD, '');
}
