import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  REPORT_REASONS,
  type reportFormSchema,
  type ContentLocator,
} from '@/domain/moderation/report';
import { callServer } from '@/src/api/call-server';
import { useFormAction } from '@/src/hooks/useZodForm';
import { createId } from '@/src/services/create-id';
import { ActionButton } from '../ui/ActionButton';
import { FormRadioChips, FormTextField } from '../ui/FormFields';
import { showToast } from '../ui/Toast';

interface ReportFormProps {
  form: UseFormReturn<z.infer<typeof reportFormSchema>>;
  content: ContentLocator;
  onSent: () => void;
}

export function ReportForm({ form, content, onSent }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const [reportId] = useState(createId);
  const send = useFormAction(form, async (values) => {
    await callServer('reportContent', { ...values, reportId, content });
    showToast(t('chat.moderation.reported'));
    onSent();
  });
  return (
    <>
      <FormRadioChips
        control={form.control}
        name="reason"
        label={t('chat.moderation.reason')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`chat.moderation.reasons.${value}`),
        }))}
      />
      <FormTextField
        control={form.control}
        name="comment"
        label={t('chat.moderation.comment')}
        multiline
      />
      <ActionButton label={t('chat.moderation.sendReport')} icon="flag" action={send} />
    </>
  );
}
