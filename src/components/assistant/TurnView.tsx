import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssistantTurn } from '@/domain/assistant/summary';
import type { ConversationEntry } from '@/domain/requests/conversation';
import { FindingsList } from '../requests/FindingsList';
import { Alert } from '../ui/Alert';
import { Button } from '../ui/Button';
import { AssistantPrompt } from './AssistantPrompt';

interface TurnViewProps {
  turn: AssistantTurn;
  onReply: (entry: ConversationEntry) => void;
  onReview: () => void;
}

/** The assistant's latest reply, and the way on to the summary. */
export function TurnView({
  turn: { summary, nextStep },
  onReply,
  onReview,
}: TurnViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {summary.urgent && <Alert tone="danger" message={t('assistant.unsafe')} />}
      <AssistantPrompt step={nextStep} onReply={onReply} />
      {nextStep.type === 'confirm' ? (
        <>
          <FindingsList
            findings={{ ...summary, answers: {} }}
            leadingRows={[
              {
                label: t('providers.terms.category'),
                value: t(`shared.category.${summary.category}`),
              },
            ]}
          />
          <Button label={t('assistant.review')} icon="arrow-right" onPress={onReview} />
        </>
      ) : (
        <Button
          label={t('assistant.skipToReview')}
          variant="text"
          size="small"
          onPress={onReview}
        />
      )}
    </>
  );
}
