import type { Language } from '@/domain/common/languages';

import { findNamedTasks } from './match-tasks';
import { createUtterance, hasPhrase, skipPhrase, sliceWords, type Utterance } from './utterance';

export type VoiceCommand =
  | { type: 'call_customer' | 'whats_next' | 'start' | 'pause' | 'complete' | 'unknown' }
  | { type: 'message_customer'; text: string | null }
  /** `note` is empty when the fitter named the command but dictated nothing. */
  | { type: 'log_work'; note: string; taskIndexes: number[] };

const KEYWORD_GROUPS = ['call', 'message', 'log', 'next', 'start', 'pause', 'complete'] as const;

interface Keyword {
  group: (typeof KEYWORD_GROUPS)[number];
  startIndex: number;
  endIndex: number;
}

const PLAIN_COMMAND_TYPES = {
  call: 'call_customer',
  next: 'whats_next',
  start: 'start',
  pause: 'pause',
  complete: 'complete',
} as const;

/** Status changes allow no other words, so that "finished the front tires" does not end the job. */
const MAX_EXTRA_WORDS = { call: 1, next: 3, start: 0, pause: 0, complete: 0 } as const;

const UNKNOWN_COMMAND: VoiceCommand = { type: 'unknown' };
// The lookbehind keeps a long run in the middle from being rescanned at each of its characters.
const EDGE_SEPARATORS = /^[\s.,:;\-–—，。：；、،]+|(?<![\s,:，：])[\s,:，：]+$/g;

/** Lists the keywords by position, the longest first where several start at one word. */
function findKeywords(utterance: Utterance): Keyword[] {
  return utterance.words.flatMap((_, startIndex) =>
    KEYWORD_GROUPS.map((group) => ({
      group,
      startIndex,
      endIndex: skipPhrase(utterance, startIndex, group),
    }))
      .filter(({ endIndex }) => endIndex > startIndex)
      .sort((first, second) => second.endIndex - first.endIndex),
  );
}

/** Returns the word index after "to the customer" at `startIndex`, or `startIndex` if absent. */
function skipRecipient(utterance: Utterance, startIndex: number): number {
  let index = startIndex;
  while (utterance.words[index]?.isFiller) index += 1;
  const endIndex = skipPhrase(utterance, index, 'customer');
  return endIndex > index ? endIndex : startIndex;
}

function countExtraWords(utterance: Utterance): number {
  return utterance.words.slice(skipRecipient(utterance, 0)).filter((word) => !word.isFiller).length;
}

function createDictationCommand(
  keyword: Keyword,
  dictation: string,
  language: Language,
  taskLabels: readonly string[],
): VoiceCommand {
  const text = dictation.replace(EDGE_SEPARATORS, '');
  if (keyword.group === 'message') return { type: 'message_customer', text: text || null };
  return { type: 'log_work', note: text, taskIndexes: findNamedTasks(text, language, taskLabels) };
}

function getTextAfter(utterance: Utterance, keyword: Keyword): string {
  const recipientEnd =
    keyword.group === 'message' ? skipRecipient(utterance, keyword.endIndex) : keyword.endIndex;
  const remainder = utterance.text.slice(utterance.words[recipientEnd - 1]?.end);
  // After a colon, a word such as "that" belongs to the dictation.
  if (/^\s*[:：]/.test(remainder)) return remainder;
  return utterance.text.slice(
    utterance.words[skipPhrase(utterance, recipientEnd, 'connector') - 1]?.end,
  );
}

/** Korean ends with its verb, so the dictation may come before the keyword. */
function parseVerbFinalDictation(
  utterance: Utterance,
  keywords: Keyword[],
  taskLabels: readonly string[],
): VoiceCommand | null {
  const keyword = keywords.find(({ group }) => group === 'message' || group === 'log');
  if (!keyword) return null;
  const after = sliceWords(utterance, keyword.endIndex);
  if (hasPhrase(after, 'negation') && countExtraWords(after) === 1) return UNKNOWN_COMMAND;
  if (countExtraWords(after) > 0) return null;
  const { text, words, language } = utterance;
  const firstIndex = keyword.group === 'message' ? skipRecipient(utterance, 0) : 0;
  const dictation = text.slice(words[firstIndex]?.start, words[keyword.startIndex]?.start);
  return createDictationCommand(keyword, dictation, language, taskLabels);
}

/** Parses a spoken or typed command. `taskIndexes` in the result refer to `taskLabels`. */
export function parseVoiceCommand(
  text: string,
  language: Language,
  taskLabels: readonly string[],
): VoiceCommand {
  const utterance = createUtterance(text, language);
  const keywords = findKeywords(utterance);
  const [keyword] = keywords;
  if (!keyword) return UNKNOWN_COMMAND;

  const verbFinalCommand =
    language === 'ko' && parseVerbFinalDictation(utterance, keywords, taskLabels);
  if (verbFinalCommand) return verbFinalCommand;

  const before = sliceWords(utterance, 0, keyword.startIndex);
  if (keyword.group === 'message' || keyword.group === 'log') {
    const dictation = getTextAfter(utterance, keyword);
    const dictated = createUtterance(dictation, language);
    // A negation inside the dictation is content, unless it stands alone: "Schreib dem Kunden nicht".
    const isNegated =
      hasPhrase(before, 'negation') ||
      (dictated.words.length === 1 && hasPhrase(dictated, 'negation'));
    return isNegated
      ? UNKNOWN_COMMAND
      : createDictationCommand(keyword, dictation, language, taskLabels);
  }

  const extraWordCount =
    countExtraWords(before) + countExtraWords(sliceWords(utterance, keyword.endIndex));
  if (hasPhrase(utterance, 'negation') || extraWordCount > MAX_EXTRA_WORDS[keyword.group])
    return UNKNOWN_COMMAND;
  return { type: PLAIN_COMMAND_TYPES[keyword.group] };
}
