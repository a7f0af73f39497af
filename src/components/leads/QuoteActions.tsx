import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Lead } from '@/domain/requests/lead';
import { callServer } from '@/src/api/call-server';
import { useAction } from '@/src/hooks/useAction';
import { Alert, ErrorAlert } from '../ui/Alert';
import { Button } from '../ui/Button';
import { ConfirmButton } from '../ui/Confirm';
import type { QuoteEditor } from './useQuoteEditor';

interface QuoteActionsProps {
  lead: Lead;
  editor: QuoteEditor;
}

function EditingActions({ lead, editor }: QuoteActionsProps): ReactNode {
  const { t } = useTranslation();
  const { control, send, stopEditing } = editor;
  const { errors } = useFormState({ control });
  const { slotStart: slotError, ...otherErrors } = errors;
  // The slot picker cannot take focus, so its error is shown here, once it would cover no other.
  const isSlotErrorShown = slotError && Object.keys(otherErrors).length === 0;
  const pass = useAction(async () => {
    await callServer('passLead', { requestId: lead.id });
    stopEditing();
  });
  return (
    <>
      {isSlotErrorShown && <Alert tone="danger" message={t('leads.form.slotRequired')} />}
      <ErrorAlert error={send.error ?? pass.error} />
      <View className="flex-row flex-wrap gap-2.5">
        {lead.status === 'open' ? (
          <Button
            label={t('leads.pass')}
            variant="secondary"
            isPending={pass.isPending}
            onPress={pass.run}
            className="grow"
          />
        ) : (
          <Button
            label={t('common.discard.confirm')}
            variant="secondary"
            onPress={stopEditing}
            className="grow"
          />
        )}
        <Button
          label={t('leads.form.send')}
          icon="send"
          isPending={send.isPending}
          onPress={send.run}
          className="grow-[3]"
        />
      </View>
    </>
  );
}

/** The pinned actions of a lead that can still be quoted. */
export function QuoteActions({ lead, editor }: QuoteActionsProps): ReactNode {
  const { t } = useTranslation();
  if (editor.isEditing) return <EditingActions lead={lead} editor={editor} />;
  if (lead.status === 'passed')
    return <Button label={t('leads.quote.write')} icon="edit-2" onPress={editor.startEditing} />;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <ConfirmButton
        label={t('leads.withdraw.label')}
        title={t('leads.withdraw.title')}
        message={t('leads.withdraw.message')}
        onConfirm={() => callServer('withdrawQuote', { requestId: lead.id })}
        className="grow"
      />
      <Button
        label={t('leads.quote.revise')}
        icon="edit-2"
        onPress={editor.startEditing}
        className="grow"
      />
    </View>
  );
}
