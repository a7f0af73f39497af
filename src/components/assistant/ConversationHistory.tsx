import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConversationEntry } from '@/domain/requests/conversation';
import { AssistantBubble } from './AssistantBubble';

/** Each of the customer's replies, under the question that it answered. */
export function ConversationHistory({ entries }: { entries: ConversationEntry[] }): ReactNode {
  const { t } = useTranslation();

  function getQuestionText(entry: ConversationEntry): string | null {
    if (entry.type === 'category') return t('assistant.chooseCategory');
    return entry.questionId && t(`triage.questions.${entry.questionId}`);
  }

  function getReplyText(entry: ConversationEntry): string {
    if (entry.type === 'category') return t(`common.category.${entry.category}`);
    return entry.type === 'answer' ? t(`triage.answers.${entry.answerId}`) : entry.text;
  }

  return entries.map((entry, index) => {
    const questionText = getQuestionText(entry);
    return (
      <Fragment key={index}>
        {questionText ? <AssistantBubble text={questionText} /> : null}
        <AssistantBubble text={getReplyText(entry)} isOwn />
      </Fragment>
    );
  });
}
