import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { reviewFormSchema } from '@/domain/reviews/review';
import { callServer } from '@/src/api/call-server';
import { useAction } from '@/src/hooks/useAction';
import { useStoredDraft } from '@/src/hooks/useStoredDraft';
import { describeIssue } from '@/src/i18n/validation-messages';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { TextField } from '../ui/TextField';
import { showToast } from '../ui/Toast';
import { RatingField } from './Stars';

/** Shows only the stars until one is chosen. */
export function ReviewForm({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const [storedRating, saveRating] = useStoredDraft(`reviewRating.${job.id}`);
  const [text, saveText] = useStoredDraft(`reviewText.${job.id}`);
  const rating = Number(storedRating);
  const review = reviewFormSchema.safeParse({ rating, text }, { error: describeIssue });
  const submit = useAction(async () => {
    await callServer('submitReview', { jobId: job.id, rating, text });
    saveRating('');
    saveText('');
    showToast(t('reviews.submitted'));
  });
  return (
    <Card>
      <AppText variant="subheading" headingLevel={2}>
        {t('reviews.prompt', { name: job.shopName })}
      </AppText>
      <RatingField
        label={t('reviews.rating')}
        isLabelHidden
        value={rating}
        onChange={(value) => saveRating(String(value))}
      />
      {rating > 0 && (
        <>
          <TextField
            label={t('reviews.text')}
            hint={t('reviews.textHint')}
            error={review.error?.issues[0]?.message}
            value={text}
            onChangeText={saveText}
            multiline
          />
          <ActionButton
            label={t('reviews.submit')}
            icon="star"
            isDisabled={!review.success}
            action={submit}
          />
        </>
      )}
    </Card>
  );
}
