import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDraftKind, type DraftParams } from '@/domain/requests/draft';
import { AssistantChat } from '@/src/components/assistant/AssistantChat';
import { RequestSummaryForm } from '@/src/components/assistant/RequestSummaryForm';
import { useAssistantTurn } from '@/src/components/assistant/useAssistantTurn';
import { useRequestDraft, type DraftEditor } from '@/src/components/assistant/useRequestDraft';
import { useSavedZip } from '@/src/components/tires/useSavedZip';
import { LoadedScreen } from '@/src/components/ui/Screen';
import { ScreenFrame } from '@/src/components/ui/ScreenFrame';
import { useVehicles } from '@/src/components/vehicles/useVehicles';

function AssistantSteps({
  editor,
  params,
}: {
  editor: DraftEditor;
  params: DraftParams;
}): ReactNode {
  const { t } = useTranslation();
  const turn = useAssistantTurn(editor.draft.entries);
  const vehicleList = useVehicles();
  const savedZip = useSavedZip();
  const isAtSummary =
    getDraftKind(params) === 'tires' || (editor.draft.isReviewing && turn.data !== undefined);

  if (!isAtSummary) return <AssistantChat editor={editor} turn={turn} />;
  return (
    <LoadedScreen source={vehicleList} title={t('assistant.summary.title')}>
      {(vehicles) => (
        <RequestSummaryForm
          // A car added from the form restarts it from the draft, with that car selected.
          key={vehicles.length}
          editor={editor}
          sources={{ turn: turn.data ?? null, vehicles, savedZip }}
          searchedVehicleTitle={params.vehicleTitle}
        />
      )}
    </LoadedScreen>
  );
}

export function AssistantScreen({ route }: StaticScreenProps<DraftParams | undefined>): ReactNode {
  const params = route.params ?? {};
  const editor = useRequestDraft(params);
  return editor ? <AssistantSteps editor={editor} params={params} /> : <ScreenFrame />;
}
