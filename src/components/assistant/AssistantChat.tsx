import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { AssistantTurn } from '@/domain/assistant/summary';
import type { ConversationEntry } from '@/domain/requests/conversation';
import { hasConversation, undoLastEntry } from '@/domain/requests/draft';
import { COLUMN_CLASSES } from '@/src/constants/theme';
import type { Loadable } from '@/src/hooks/loadable';
import { Bubble } from '../chat/Bubble';
import { PhotoGrid } from '../photos/PhotoGrid';
import { IconButton } from '../ui/IconButton';
import { Loaded } from '../ui/Loaded';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AssistantComposer } from './AssistantComposer';
import { AssistantPrompt } from './AssistantPrompt';
import { ConversationHistory } from './ConversationHistory';
import { RestartButton } from './RestartButton';
import { TurnView } from './TurnView';
import type { DraftEditor } from './useRequestDraft';

export function AssistantChat({
  editor,
  turn,
}: {
  editor: DraftEditor;
  turn: Loadable<AssistantTurn>;
}): ReactNode {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const { draft, updateDraft } = editor;
  const hasEntries = draft.entries.length > 0;
  const step = turn.data?.nextStep;

  function addEntry(entry: ConversationEntry): void {
    updateDraft(({ entries }) => ({ entries: [...entries, entry] }));
  }

  function sendMessage(text: string): void {
    if (step?.type !== 'question') return addEntry({ type: 'message', questionId: null, text });
    // Typing or saying an offered answer is the same as tapping it.
    const { questionId, answerIds } = step;
    const answerId = answerIds.find(
      (id) => t(`triage.answers.${id}`).toLowerCase() === text.toLowerCase(),
    );
    addEntry(
      answerId ? { type: 'answer', questionId, answerId } : { type: 'message', questionId, text },
    );
  }

  function scrollToLatest(): void {
    scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScreenFrame
      actions={
        <>
          {hasEntries && (
            <IconButton
              icon="corner-up-left"
              label={t('assistant.undo')}
              onPress={() => updateDraft(undoLastEntry)}
            />
          )}
          {hasConversation(draft) && <RestartButton onRestart={editor.restartDraft} />}
        </>
      }
      footer={<AssistantComposer editor={editor} onSend={sendMessage} />}
    >
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToLatest}
        // The view shrinks when the keyboard opens.
        onLayout={scrollToLatest}
      >
        <View className={`gap-3 pb-4 pt-1 ${COLUMN_CLASSES}`}>
          <ScreenHeader eyebrow={t('assistant.eyebrow')} title={t('assistant.title')} />
          {hasEntries ? (
            <Bubble variant="other" text={t('assistant.greeting')} />
          ) : (
            <AssistantPrompt step={null} onReply={addEntry} />
          )}
          <ConversationHistory entries={draft.entries} />
          {draft.photos.length > 0 && (
            <View className="max-w-full self-end">
              <PhotoGrid localPhotos={draft.photos} />
            </View>
          )}
          <View aria-live="polite" className="gap-3">
            {hasEntries && (
              <Loaded source={turn} skeletonRows={1}>
                {(data) => (
                  <TurnView
                    turn={data}
                    onReply={addEntry}
                    onReview={() => updateDraft(() => ({ isReviewing: true }))}
                  />
                )}
              </Loaded>
            )}
          </View>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
