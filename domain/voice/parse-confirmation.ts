import type { Language } from '../common/languages';
import { createUtterance, skipPhrase } from './utterance';
import type { PhraseGroup } from './voice-vocabulary';

/**
 * Reads a yes or a no. Returns null if `text` says anything more, so that "no lug nuts were
 * missing" is not a refusal. A mix, such as "don't send it", is a no. The answer may repeat the
 * `pendingAction`, as in "yes, complete it".
 */
export function parseConfirmation(
  text: string,
  language: Language,
  pendingAction?: PhraseGroup,
): boolean | null {
  const utterance = createUtterance(text, language);
  const answers: boolean[] = [];
  let index = 0;
  while (index < utterance.words.length) {
    const affirmationEnd = skipPhrase(utterance, index, 'affirmation');
    const negationEnd = skipPhrase(utterance, index, 'negation');
    const phraseEnd = Math.max(affirmationEnd, negationEnd);
    const actionEnd = pendingAction ? skipPhrase(utterance, index, pendingAction) : index;
    if (phraseEnd > index) answers.push(affirmationEnd > negationEnd);
    else if (actionEnd === index && !utterance.words[index]?.isFiller) return null;
    index = Math.max(phraseEnd, actionEnd, index + 1);
  }
  return answers.length > 0 ? answers.every(Boolean) : null;
}
