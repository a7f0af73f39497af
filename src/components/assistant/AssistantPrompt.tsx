import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AssistantStep } from '@/domain/assistant/summary';
import type { ConversationEntry } from '@/domain/requests/conversation';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { Bubble } from '../chat/Bubble';
import { Chip } from '../ui/Chips';

const EXAMPLES = ['brakes', 'start', 'flat', 'oil'] as const;

interface Prompt {
  text: string;
  replies: { label: string; entry: ConversationEntry }[];
}

function usePrompt(step: AssistantStep | null): Prompt {
  const { t } = useTranslation();
  switch (step?.type) {
    case undefined:
      return {
        text: t('assistant.greeting'),
        replies: EXAMPLES.map((example) => t(`assistant.examples.${example}`)).map((text) => ({
          label: text,
          entry: { type: 'message', questionId: null, text },
        })),
      };
    case 'question':
      return {
        text: t(`triage.questions.${step.questionId}`),
        replies: step.answerIds.map((answerId) => ({
          label: t(`triage.answers.${answerId}`),
          entry: { type: 'answer', questionId: step.questionId, answerId },
        })),
      };
    case 'choose_category':
      return {
        text: t('assistant.chooseCategory'),
        replies: [...new Set([...step.categories, 'other' as const])].map((category) => ({
          label: t(`shared.category.${category}`),
          entry: { type: 'category', category },
        })),
      };
    case 'confirm':
      return { text: t('assistant.ready'), replies: [] };
  }
}

interface AssistantPromptProps {
  /** Null before the first message. */
  step: AssistantStep | null;
  onReply: (entry: ConversationEntry) => void;
}

/** What the assistant says now, with its tappable replies. */
export function AssistantPrompt({ step, onReply }: AssistantPromptProps): ReactNode {
  const { text, replies } = usePrompt(step);
  useAnnouncement(text);
  return (
    <>
      <Bubble variant="other" text={text} />
      {replies.length > 0 && (
        <View role="group" aria-label={text} className="flex-row flex-wrap gap-2">
          {replies.map(({ label, entry }) => (
            <Chip key={label} label={label} isSelected onPress={() => onReply(entry)} />
          ))}
        </View>
      )}
    </>
  );
}
