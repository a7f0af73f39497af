import { TIRE_SEASONS, type TireSeason } from '@/domain/tires/tire-season';

/** The load index and speed rating that follow a size on a sidewall: `94W`, `121/118S`. */
interface ServiceDescription {
  loadIndex: string | null;
  speedRating: string | null;
  remainingText: string;
}

/** Exported in place of an empty cell, which would let the model's name supply a season. */
export const UNKNOWN_SEASON_CELL = 'not stated';

const SEASON_PATTERNS: Record<TireSeason, RegExp> = {
  summer: /summer|verano|летн|лето/i,
  all_season: /all[ _-]?season|\ba\/s\b|^as$|(?:4|four)[ -]?season|всесезон/i,
  all_weather: /all[ _-]?weather|\ba\/w\b|^aw$/i,
  winter: /winter|snow|invierno|зим/i,
  all_terrain: /all[ _-]?terrain|\ba\/t(?![a-z])|^at$/i,
};

const RUN_FLAT_MARK = /run[ -]?flat|\b(?:rft|rof|zps?|ssr|emt|dsst|hrs)\b|\/\d\d ?z?rf ?\d/i;
const NEGATED_RUN_FLAT = /\bno[nt]?[ -]?(?:run[ -]?flat|rft)/i;

const LOAD_INDEX = String.raw`(?:[6-9]\d|1[0-6]\d)(?:/(?:[6-9]\d|1[0-6]\d))?`;
const LEADING_LOAD_INDEX = /^\(?(\d{2,3}(?:\/\d{2,3})?)(?!\d)/;
/** Russian lists type these ratings with the Cyrillic letters of the same shape. */
const LATIN_BY_CYRILLIC: Record<string, string> = { Н: 'H', Т: 'T', Р: 'P', М: 'M', К: 'K' };
const SPEED_RATING = `[HJ-NP-WYZ${Object.keys(LATIN_BY_CYRILLIC).join('')}]`;
const SPEED_RATING_CELL = new RegExp(String.raw`^[\d/ (]*([A-Z]|${SPEED_RATING})R?(?=$|[ )])`, 'i');
const SERVICE_DESCRIPTION = new RegExp(
  String.raw`(?<=^|[ ,)])\(?(${LOAD_INDEX}) ?(${SPEED_RATING})R?\)?(?=$|[ ,(]|XL\b)`,
  'i',
);
/** A rating with no load index is recognized only directly after the size: `225/45R18W XL`. */
const LONE_SPEED_RATING = /^(?: (?=.$|. XL\b))?([HQ-TVWY])(?=$| )/i;

function toSpeedRating(letter: string | undefined): string | null {
  const upperCase = letter?.toUpperCase();
  return upperCase ? (LATIN_BY_CYRILLIC[upperCase] ?? upperCase) : null;
}

/** Returns null when the text names no season, or more than one. */
export function findSeason(text: string): TireSeason | null {
  const [season, otherSeason] = TIRE_SEASONS.filter((name) => SEASON_PATTERNS[name].test(text));
  return season && !otherSeason ? season : null;
}

export function hasRunFlatMark(text: string): boolean {
  return RUN_FLAT_MARK.test(text) && !NEGATED_RUN_FLAT.test(text);
}

export function parseLoadIndex(cell: string): string | null {
  return LEADING_LOAD_INDEX.exec(cell.replace(/ /g, ''))?.[1] ?? null;
}

export function parseSpeedRating(cell: string): string | null {
  return toSpeedRating(SPEED_RATING_CELL.exec(cell)?.[1]);
}

export function extractServiceDescription(textAfterSize: string): ServiceDescription {
  const match = SERVICE_DESCRIPTION.exec(textAfterSize);
  return {
    loadIndex: match?.[1] ?? null,
    speedRating: toSpeedRating(match?.[2] ?? LONE_SPEED_RATING.exec(textAfterSize)?.[1]),
    remainingText: textAfterSize.replace(match ? SERVICE_DESCRIPTION : LONE_SPEED_RATING, ''),
  };
}
