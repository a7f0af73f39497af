import { distance } from 'fastest-levenshtein';

import type { Language } from '@/domain/common/languages';

import { createUtterance, hasPhrase, skipPhrase, sliceWords, type Utterance } from './utterance';

interface TaskMatch {
  taskIndex: number;
  /** The spoken words that also occur in the task's label. */
  spokenWords: string[];
  /** The share of the label's characters that was spoken. */
  coverage: number;
}

const CLAUSE_SEPARATOR = /[,;.，。；、،]/;
const MIN_COVERAGE = 0.5;
/** Two matching words name a long label: "mounted the tires" for "Mount and balance 4 tires". */
const MIN_MULTIWORD_COVERAGE = 0.35;
const MIN_STEM_LENGTH = 3;
const MIN_KOREAN_STEM_LENGTH = 2;
const MIN_STEM_RATIO = 0.7;
const MIN_MISHEARD_LENGTH = 5;

/** True for two inflections of a word ("rotate", "rotated") or a near miss ("tires", "tyres"). */
function areSimilar(first: string, second: string, language: Language): boolean {
  if (first === second) return true;
  if (language === 'vi') return false;
  const shorterLength = Math.min(first.length, second.length);
  let stemLength = 0;
  while (stemLength < shorterLength && first[stemLength] === second[stemLength]) stemLength += 1;
  const minStemLength = language === 'ko' ? MIN_KOREAN_STEM_LENGTH : MIN_STEM_LENGTH;
  if (stemLength >= Math.max(minStemLength, shorterLength * MIN_STEM_RATIO)) return true;
  return (
    shorterLength >= MIN_MISHEARD_LENGTH && distance(first, second) <= Math.floor(shorterLength / 4)
  );
}

function listContentWords({ words }: Utterance): string[] {
  return words.filter((word) => !word.isFiller).map((word) => word.text);
}

function matchTask(clause: Utterance, labelWords: string[], taskIndex: number): TaskMatch {
  const spokenWords = listContentWords(clause).filter((spoken) =>
    labelWords.some((word) => areSimilar(word, spoken, clause.language)),
  );
  const coveredWords = labelWords.filter((word) =>
    spokenWords.some((spoken) => areSimilar(word, spoken, clause.language)),
  );
  return {
    taskIndex,
    spokenWords,
    coverage: coveredWords.join('').length / Math.max(1, labelWords.join('').length),
  };
}

function isSufficient({ spokenWords, coverage }: TaskMatch, clause: Utterance): boolean {
  // A Chinese word is about two characters.
  const wordCount = spokenWords.length / (clause.language === 'zh' ? 2 : 1);
  if (wordCount > 1) return coverage >= MIN_MULTIWORD_COVERAGE;
  // One shared word is not enough when another object was named: "replaced the wipers".
  return (
    coverage === 1 ||
    (coverage >= MIN_COVERAGE && spokenWords.length === listContentWords(clause).length)
  );
}

/** True when `otherMatch` explains the same words at least as well, so `match` is wrong or ambiguous. */
function isDominated(match: TaskMatch, otherMatch: TaskMatch): boolean {
  if (
    otherMatch === match ||
    !match.spokenWords.every((word) => otherMatch.spokenWords.includes(word))
  )
    return false;
  return (
    match.coverage < 1 ||
    (otherMatch.coverage === 1 && otherMatch.spokenWords.length > match.spokenWords.length)
  );
}

function splitAtContrasts(clause: Utterance): Utterance[] {
  const index = clause.words.findIndex(
    (_, wordIndex) => skipPhrase(clause, wordIndex, 'contrast') > wordIndex,
  );
  if (index < 0) return [clause];
  return [
    sliceWords(clause, 0, index),
    ...splitAtContrasts(sliceWords(clause, skipPhrase(clause, index, 'contrast'))),
  ];
}

/** Returns the ascending indexes of the tasks that `note` names outside a negated clause. */
export function findNamedTasks(
  note: string,
  language: Language,
  taskLabels: readonly string[],
): number[] {
  const labels = taskLabels.map((label) => listContentWords(createUtterance(label, language)));
  const namedIndexes = note
    .split(CLAUSE_SEPARATOR)
    .flatMap((clause) => splitAtContrasts(createUtterance(clause, language)))
    .filter((clause) => clause.words.length > 0 && !hasPhrase(clause, 'negation'))
    .flatMap((clause) => {
      const matches = labels.map((labelWords, index) => matchTask(clause, labelWords, index));
      return matches.filter(
        (match) =>
          isSufficient(match, clause) &&
          !matches.some((otherMatch) => isDominated(match, otherMatch)),
      );
    })
    .map((match) => match.taskIndex);
  return [...new Set(namedIndexes)].sort((first, second) => first - second);
}
