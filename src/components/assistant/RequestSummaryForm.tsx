import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DraftSources } from '@/domain/requests/draft-values';
import { Alert, ErrorAlert } from '../ui/Alert';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormFields';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { CategoryField } from '../work-terms/CategoryField';
import { DraftPhotoPicker } from './DraftPhotoPicker';
import { RecipientPreview } from './RecipientPreview';
import { RequestedTireFields } from './RequestedTireFields';
import { RequestVehicleFields } from './RequestVehicleFields';
import { RestartButton } from './RestartButton';
import { RoutingFields } from './RoutingFields';
import { SymptomFields } from './SymptomFields';
import type { DraftEditor } from './useRequestDraft';
import { useRequestForm } from './useRequestForm';

interface RequestSummaryFormProps {
  editor: DraftEditor;
  sources: DraftSources;
  searchedVehicleTitle: string | undefined;
}

/** The editable summary, which sends the request. */
export function RequestSummaryForm({
  editor,
  sources,
  searchedVehicleTitle,
}: RequestSummaryFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, send } = useRequestForm(editor, sources, (requestId) =>
    navigation.dispatch(StackActions.replace('Request', { requestId })),
  );
  const { control } = form;
  const isForNewTires = useWatch({ control, name: 'category' }) === 'tire_replacement';
  const { turn } = sources;

  return (
    <Screen
      eyebrow={t('assistant.eyebrow')}
      title={t('assistant.summary.title')}
      detail={t('assistant.summary.detail')}
      onBack={turn ? () => editor.updateDraft(() => ({ isReviewing: false })) : undefined}
      actions={turn && <RestartButton onRestart={editor.restartDraft} />}
      footer={
        <>
          {send.error ? <ErrorAlert error={send.error} /> : <RecipientPreview control={control} />}
          <Button
            label={t('assistant.summary.send')}
            icon="send"
            isPending={send.isPending}
            onPress={send.run}
          />
        </>
      }
    >
      {turn?.summary.urgent && <Alert tone="danger" message={t('assistant.unsafe')} />}
      {turn && <CategoryField control={control} name="category" />}
      {isForNewTires && <RequestedTireFields form={form} />}
      <FormTextField
        control={control}
        name="summary"
        label={t(isForNewTires ? 'assistant.summary.notes' : 'assistant.summary.description')}
        hint={turn ? t('assistant.summary.transcriptHint') : undefined}
        multiline
      />
      {turn && <SymptomFields control={control} foundFaultCodes={turn.summary.faultCodes} />}
      <RequestVehicleFields
        form={form}
        vehicles={sources.vehicles}
        searchedVehicleTitle={searchedVehicleTitle}
      />
      <RoutingFields form={form} />
      <Section title={t('photos.title')}>
        <DraftPhotoPicker editor={editor} />
      </Section>
    </Screen>
  );
}
