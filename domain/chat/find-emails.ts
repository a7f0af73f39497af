import { test as isLink } from 'linkifyjs';

import type { TextSpan } from './text-span';

/** How far to look on each side of an at sign. The bound keeps the search linear. */
const CONTEXT_LENGTH = 96;

const AT_WORDS = 'at|arroba|arobase|chiocciola|małpa|malpa|ät|собака|собачка|a còng|a móc|آت';
const DOT_WORDS = 'dot|period|punto|ponto|point|punkt|kropka|точка|chấm|نقطة|دوت';
const MAIL_PROVIDERS =
  'gmail|googlemail|yahoo|ymail|hotmail|outlook|icloud|aol|proton|protonmail|comcast|qq|naver|yandex|gmx';

function buildBracketedPattern(alternatives: string): string {
  return String.raw` ?[([{<] ?(?:${alternatives}) ?[)\]}>] ?`;
}

const AT_SIGN = new RegExp(
  `${buildBracketedPattern(`@|${AT_WORDS}`)}| {0,3}(?:@|艾特|골뱅이) {0,3}| -?(?:${AT_WORDS})-? |_at_`,
  'g',
);
const SPELLED_DOT = new RegExp(
  `${buildBracketedPattern(`[.]|${DOT_WORDS}`)}| -?(?:${DOT_WORDS})-? | ?[点점닷] ?`,
);
// A period with a space only after it ends a sentence, unless a common top-level domain follows.
const DOT = new RegExp(
  String.raw`${SPELLED_DOT.source}| \. ?|(?:\. |,)(?=(?:com|net|org|edu)\b)|\.`,
);

// Chinese and Korean characters are left out, as those scripts adjoin an address with no space.
const CHARACTER = String.raw`[a-z\dà-öø-ɏḀ-ỿа-яё_+%-]`;
const WORD = `(?:(?<!${CHARACTER})(?:${CHARACTER} ){2,}${CHARACTER}(?!${CHARACTER})|${CHARACTER}+)`;
const LOCAL_PART = new RegExp(`${WORD}(?:(?:${DOT.source}|'| underscore | dash )${WORD})*$`);
const DOMAIN = new RegExp(`^${WORD}(?:(?:${DOT.source})${WORD})*`);

const MAIL_PROVIDER = new RegExp(String.raw`^(?:${MAIL_PROVIDERS})(?:\.|$)`);
const ANY_TOP_LEVEL_DOMAIN = /[a-z].*\.[a-z]{2,}/;
const USER_NAME = /^[a-z]{3,}\d|^[a-z]+[._][a-z]/;
const EMAIL_LABEL =
  /(?:mail|correo|courriel|почта|邮箱|메일|(?:reach|write|contact) me)[^.!?]{0,24}$/;

const SHOPPING_CONTEXT =
  /\b(?:saw|see|found|bought|buy|got|order|look|check|cheap|price|sale|avail|online|tires?\b)[^.!?]{0,40}$|\b(?:it|them|ones?|is|are|me|us|you|\d\S*)$/;

// A digit, period or underscore tells a user name from the word in "my gmail is full".
const BARE_USER_NAME = String.raw`\b[a-z]{1,32}(?:\d|[._][a-z\d])(?:\.?\w){0,32}`;
const USER_NAME_BESIDE_PROVIDER = new RegExp(
  String.raw`(?<=\b(?:${MAIL_PROVIDERS})(?: is|:) )${BARE_USER_NAME}(?![\w@]|\.\w| at )|${BARE_USER_NAME}(?= on (?:${MAIL_PROVIDERS})\b)`,
  'g',
);

interface Candidate {
  textBefore: string;
  localPart: string;
  atSign: string;
  domain: string;
}

function isEmail({ textBefore, localPart, atSign, domain }: Candidate): boolean {
  const hostname = domain.split(DOT).join('.').replace(/ /g, '');
  if (MAIL_PROVIDER.test(hostname)) return true;
  // A mistyped top-level domain still gives the address away.
  if (atSign === '@' && ANY_TOP_LEVEL_DOMAIN.test(hostname)) return true;
  if (!isLink(`user@${hostname}`, 'email')) return false;
  // "Cheaper at example.com" names a website, unless something else marks it as an address.
  return (
    atSign !== ' at ' ||
    !SHOPPING_CONTEXT.test(textBefore + localPart) ||
    SPELLED_DOT.test(localPart + domain) ||
    USER_NAME.test(localPart) ||
    EMAIL_LABEL.test(textBefore)
  );
}

function findAddresses(text: string): TextSpan[] {
  return [...text.matchAll(AT_SIGN)].flatMap((match) => {
    const atSign = match[0];
    const domainStart = match.index + atSign.length;
    const leftText = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    const localPart = LOCAL_PART.exec(leftText)?.[0];
    const domain = DOMAIN.exec(text.slice(domainStart, domainStart + CONTEXT_LENGTH))?.[0];
    if (!localPart || !domain) return [];

    const textBefore = leftText.slice(0, -localPart.length);
    return isEmail({ textBefore, localPart, atSign, domain })
      ? { start: match.index - localPart.length, end: domainStart + domain.length }
      : [];
  });
}

/** Finds email addresses, plain or spelled out, in a normalized, lower-case text. */
export function findEmails(text: string): TextSpan[] {
  const userNames = [...text.matchAll(USER_NAME_BESIDE_PROVIDER)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  return [...findAddresses(text), ...userNames];
}
