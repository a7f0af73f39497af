import { isPossiblePhoneNumber, isValidPhoneNumber } from 'libphonenumber-js';

import { findTireSize } from '@/domain/tires/tire-size';

import { findDigitRuns, type DigitGroup } from './digit-runs';
import type { TextSpan } from './text-span';

/** Consecutive digit groups that may be one phone number. */
interface Candidate extends TextSpan {
  digits: string;
  /** The length of each group: "3-3-4". */
  grouping: string;
  groupCount: number;
  spelledGroupCount: number;
  isWholeRun: boolean;
  text: string;
  textBefore: string;
  textAfter: string;
}

const LOCAL_DIGIT_COUNT = 7;
const MIN_NATIONAL_DIGIT_COUNT = 9;
const MAX_DIGIT_COUNT = 17;
/** One or two number words occur by chance: "o" is also Spanish for "or". */
const MIN_DICTATED_GROUP_COUNT = 3;
const CONTEXT_LENGTH = 40;

/** Numbers that are never part of a phone number, regardless of adjacent text. */
const LOOK_ALIKE = new RegExp(
  [
    /\b(?=\d*[a-z])[a-hj-npr-z\d]{17}\b/, // VIN
    /\$ ?\d{1,6}(?:\.\d\d)?(?!\d)/, // Price
    /(?<![\d+-])\d{5}-\d{4}(?![\d-])/, // ZIP+4
    /\b(?:\d\d?[/.-]\d\d?[/.-]20\d\d|20\d\d-\d\d-\d\d)\b/, // Date
    /\b\d\d?:\d\d(?!\d)/, // Time
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);

const US_DIGITS = /^1?[2-9]\d{9}$/;
/** Leaves out 5-5 (part numbers), 3-2-2-3 (tire sizes) and 2-2-2-2-2 (tire pressures). */
const US_GROUPING =
  /^(?:(?:1-)?(?:(?:3|1-1-1)-(?:3|1-1-1)-(?:4|2-2|1-1-1-1)|3-7|6-4|10)|4-3-4|11)$/;
const STANDARD_US_GROUPING = /^(?:1-)?3-3-4$/;
const EXIT_CODE = /^(?:011|00)/;
const PLUS_SIGN = /(?:\+|plus) ?\(?$/;

const PHONE_WORDS = [
  String.raw`\b(?:call|text|txt|ring|dial|reach|cell|mobile|landline|ph|tel|sms|whatsapp|wechat|zalo|viber)`,
  String.raw`phone|\bmy (?:number|num|#)|tel[eé]fon\S*|ll[aá]m\S+|cel+ular\S*|m[oó]vil|appel\S+|portable`,
  String.raw`\b(?:mi|mon|meu|mio) n[uú]m[eé]ro|ligue|chiama\S*|handy\S*|meine nummer|zadzwo\S+|m[oó]j numer`,
  'điện thoại|sđt|gọi|тел|телефон|звоните|мой номер|电话|手机|微信|전화|휴대폰|연락처|رقمي|هاتفي?|جوالي?|اتصل',
].join('|');
/** Words allowed between a phone word and its number: "call me at", "teléfono es". */
const LINKING_WORDS =
  "me|us|at|on|is|'s|number|no|al|es|au|est|le|ist|è|é|o|to|na|pod|là|số|мне|по|号码|号|是|번호|는|هو|على|بي";
const PHONE_LABEL = new RegExp(
  String.raw`(?:${PHONE_WORDS})(?: ?(?:${LINKING_WORDS})){0,3}[\s.:#(-]*$`,
);
const TRAILING_PHONE_LABEL =
  /^ ?(?:is my (?:number|cell|mobile|phone|landline)|으?로 (?:연락|전화))/;
const REFERENCE_LABEL =
  /\b(?:part|p\/?n|sku|oem|item|serial|order|invoice|tracking|policy|claim)(?: (?:number|no|is)){0,2}[\s.:#]*$/;

/** Three numbers in a phone number's groups, which may also be a list: "600, 800, 1000". */
const NUMBER_LIST = /(?<![\d+][ .-]?)(?:\d{3}(?:,? then |, ?| )){2}\d{4}(?!\d)/g;
const ROUND_AMOUNTS = /^(?:[1-9]\d+[059](?:\D+|$))+$/;
/** No place has an area code such as 600. */
const NON_GEOGRAPHIC_AREA_CODE = /^\d00/;

/** Rewrites a `NUMBER_LIST` match at the same length: a list is blanked, and a phone loses its commas. */
function resolveNumberList(match: string, textBefore: string): string {
  const digits = match.replace(/\D/g, '');
  const isInvalid = NON_GEOGRAPHIC_AREA_CODE.test(digits) || !isValidPhoneNumber(digits, 'US');
  const isRound = ROUND_AMOUNTS.test(match);
  // Commas suggest a list and spaces a phone number, so spaces need both signs of a list.
  const isList = /,|then/.test(match) ? isInvalid || isRound : isInvalid && isRound;
  return isList && !PHONE_LABEL.test(textBefore)
    ? replaceWithPlaceholders(match)
    : match.replace(/,/g, ' ');
}

function replaceWithPlaceholders(text: string): string {
  return '?'.repeat(text.length);
}

function getTextBefore(text: string, offset: number): string {
  return text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
}

/** Validation is slow, and a long run of digits offers the same invalid numbers at every index. */
function createUsNumberValidator(): (digits: string) => boolean {
  const validityByDigits = new Map<string, boolean>();
  return (digits) => {
    const isValid = validityByDigits.get(digits) ?? isValidPhoneNumber(digits, 'US');
    validityByDigits.set(digits, isValid);
    return isValid;
  };
}

function isUsNumber(
  { digits, grouping, spelledGroupCount, textBefore }: Candidate,
  isValidUsNumber: (digits: string) => boolean,
): boolean {
  if (!US_DIGITS.test(digits)) return false;
  const isReference = REFERENCE_LABEL.test(textBefore);
  if (STANDARD_US_GROUPING.test(grouping)) return !isReference || isValidUsNumber(digits);

  const isWrittenAsPhone =
    (US_GROUPING.test(grouping) && !isReference) ||
    spelledGroupCount >= MIN_DICTATED_GROUP_COUNT ||
    PHONE_LABEL.test(textBefore);
  return isWrittenAsPhone && isValidUsNumber(digits);
}

function isInternationalNumber({ digits, isWholeRun, textBefore }: Candidate): boolean {
  if (PLUS_SIGN.test(textBefore)) {
    return isWholeRun ? isPossiblePhoneNumber(`+${digits}`) : isValidPhoneNumber(`+${digits}`);
  }
  return (
    isWholeRun &&
    EXIT_CODE.test(digits) &&
    !REFERENCE_LABEL.test(textBefore) &&
    isValidPhoneNumber(digits.replace(EXIT_CODE, '+'))
  );
}

/** A local or foreign national number cannot be validated, so it must be labelled or dictated. */
function isNumberByContext(candidate: Candidate): boolean {
  if (!candidate.isWholeRun) return false;
  if (candidate.spelledGroupCount >= LOCAL_DIGIT_COUNT) return true;
  const digitCount = candidate.digits.length;
  return (
    (digitCount === LOCAL_DIGIT_COUNT || digitCount >= MIN_NATIONAL_DIGIT_COUNT) &&
    (PHONE_LABEL.test(candidate.textBefore) || TRAILING_PHONE_LABEL.test(candidate.textAfter)) &&
    findTireSize(candidate.text) === null
  );
}

/** Lists the candidates that begin at `run[firstIndex]`, longest first. */
function listCandidates(text: string, run: DigitGroup[], firstIndex: number): Candidate[] {
  const groups = run.slice(firstIndex, firstIndex + MAX_DIGIT_COUNT);
  const start = groups[0]?.start ?? 0;
  const textBefore = getTextBefore(text, start);
  const candidates: Candidate[] = [];
  const groupLengths: number[] = [];
  let digits = '';
  let spelledGroupCount = 0;

  for (const group of groups) {
    digits += group.digits;
    groupLengths.push(group.digits.length);
    if (group.isSpelled) spelledGroupCount += 1;
    if (digits.length > MAX_DIGIT_COUNT) break;
    if (digits.length < LOCAL_DIGIT_COUNT) continue;
    candidates.push({
      start,
      end: group.end,
      digits,
      grouping: groupLengths.join('-'),
      groupCount: groupLengths.length,
      spelledGroupCount,
      isWholeRun: groupLengths.length === run.length,
      text: text.slice(start, group.end),
      textBefore,
      textAfter: text.slice(group.end, group.end + CONTEXT_LENGTH),
    });
  }
  return candidates.reverse();
}

/** Extends a number over its plus sign and the opening bracket of its area code. */
function toPhoneSpan({ start, end, text, textBefore }: Candidate): TextSpan {
  const prefixPattern = /^\d+\)/.test(text) ? /(?:\+ ?)?\(\+?$/ : /\+ ?$/;
  return { start: start - (prefixPattern.exec(textBefore)?.[0].length ?? 0), end };
}

/**
 * Finds phone numbers in a normalized, lower-case text. libphonenumber's own text search is not
 * used, as it reads no number words and takes part numbers such as 90430-12031 for phones.
 */
export function findPhones(text: string): TextSpan[] {
  const searchText = text
    .replace(LOOK_ALIKE, replaceWithPlaceholders)
    .replace(NUMBER_LIST, (match, offset: number) =>
      resolveNumberList(match, getTextBefore(text, offset)),
    );
  const isValidUsNumber = createUsNumberValidator();
  const spans: TextSpan[] = [];

  for (const run of findDigitRuns(searchText)) {
    let index = 0;
    while (index < run.length) {
      const candidates = listCandidates(searchText, run, index);
      const phone =
        candidates.find(isInternationalNumber) ??
        candidates.find((candidate) => isUsNumber(candidate, isValidUsNumber)) ??
        candidates.find(isNumberByContext);
      if (phone) spans.push(toPhoneSpan(phone));
      index += phone?.groupCount ?? 1;
    }
  }
  return spans;
}
