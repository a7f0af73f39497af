import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConversationEntry } from '@/domain/requests/conversation';
import { Bubble } from '../chat/Bubble';

/** Each of the customer's replies, under the question that it answered. */
export function ConversationHistory({ entries }: { entries: ConversationEntry[] }): ReactNode {
  const { t } = useTranslation();

  function getQuestionText(entry: ConversationEntry): string | null {
    if (entry.type === 'category') return t('assistant.chooseCategory');
    return entry.questionId && t(`triage.questions.${entry.questionId}`);
  }

  function getReplyText(entry: ConversationEntry): string {
    if (entry.type === 'category') return t(`shared.category.${entry.category}`);
    return entry.type === 'answer' ? t(`triage.answers.${entry.answerId}`) : entry.text;
  }

  return entries.map((entry, index) => {
    const questionText = getQuestionText(entry);
    return (
      <Fragment key={index}>
        {questionText ? <Bubble variant="other" text={questionText} /> : null}
        <Bubble variant="own" text={getReplyText(entry)} />
      </Fragment>
    );
  });
}
