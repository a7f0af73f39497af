import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { extraWorkFormSchema, MAX_EXTRA_QUOTE_PHOTOS } from '@/domain/extra-work/extra-quote';
import type { LocalPhoto } from '@/domain/photos/photo';
import { sendExtraQuote } from '@/src/api/extra-work';
import { useProfile } from '@/src/auth/useSession';
import { useJobLabels } from '@/src/components/jobs/useJobLabels';
import { FormPhotoPicker } from '@/src/components/photos/FormPhotoPicker';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { FormTextField } from '@/src/components/ui/FormFields';
import { Screen } from '@/src/components/ui/Screen';
import { showToast } from '@/src/components/ui/Toast';
import { DurationField } from '@/src/components/work-terms/DurationField';
import { GuaranteeField } from '@/src/components/work-terms/GuaranteeField';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { useFitterJob } from '@/src/offline/useFitterJobs';
import { createId } from '@/src/services/create-id';

const INITIAL_VALUES = {
  title: '',
  description: '',
  priceCents: '',
  durationMin: 30,
  guaranteeMonths: 12,
};

export function ExtraWorkScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactNode {
  const { t } = useTranslation();
  const { id: uid } = useProfile();
  const { getReferenceLabel } = useJobLabels();
  const job = useFitterJob(route.params.jobId).data;
  const goBack = useGoBack();
  const [quoteId] = useState(createId);
  const [photos, setPhotos] = useState<LocalPhoto[]>([]);
  const form = useZodForm(extraWorkFormSchema, INITIAL_VALUES);
  const { control } = form;
  const send = useFormAction(form, async (terms) => {
    await sendExtraQuote({ ...terms, jobId: route.params.jobId, quoteId }, photos, uid);
    showToast(t('leads.quote.sent'));
    goBack();
  });

  return (
    <Screen
      eyebrow={job ? getReferenceLabel(job) : undefined}
      title={t('payments.extra.offer')}
      detail={t('payments.extra.offerDetail')}
      hasUnsavedChanges={(form.formState.isDirty || photos.length > 0) && !send.isPending}
      footer={<ActionButton label={t('payments.extra.send')} icon="send" action={send} />}
    >
      <FormTextField control={control} name="title" label={t('payments.extra.name')} />
      <FormTextField
        control={control}
        name="priceCents"
        label={t('payments.extra.price')}
        hint={t('common.totalDetail')}
        inputMode="decimal"
      />
      <FormPhotoPicker photos={photos} setPhotos={setPhotos} maxCount={MAX_EXTRA_QUOTE_PHOTOS} />
      <FormTextField
        control={control}
        name="description"
        label={t('payments.extra.description')}
        multiline
      />
      <DurationField control={control} name="durationMin" needsSlot={false} />
      <GuaranteeField control={control} name="guaranteeMonths" />
    </Screen>
  );
}
