import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { reviewFormSchema } from '@/domain/reviews/review';
import { callServer } from '@/src/api/call-server';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormFields';
import { showToast } from '../ui/Toast';
import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';
import { RatingField } from './Stars';

/** Shows only the stars until one is chosen. */
export function ReviewForm({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(reviewFormSchema, { rating: 0, text: '' });
  const { value: rating, onChange } = useController({
    control: form.control,
    name: 'rating',
  }).field;
  const submit = useFormAction(form, async (values) => {
    await callServer('submitReview', { ...values, jobId: job.id });
    showToast(t('reviews.submitted'));
  });
  return (
    <Card>
      <AppText variant="subheading" headingLevel={2}>
        {t('reviews.prompt', { name: job.shopName })}
      </AppText>
      <RatingField label={t('reviews.rating')} isLabelHidden value={rating} onChange={onChange} />
      {rating > 0 && (
        <>
          <FormTextField
            control={form.control}
            name="text"
            label={t('reviews.text')}
            hint={t('reviews.textHint')}
            multiline
          />
          <ActionButton label={t('reviews.submit')} icon="star" action={submit} />
        </>
      )}
      {form.formState.dirtyFields.text && <UnsavedChangesGuard />}
    </Card>
  );
}
