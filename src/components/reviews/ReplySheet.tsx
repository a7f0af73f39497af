import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { replyFormSchema, type Review } from '@/domain/reviews/review';
import { callServer } from '@/src/api/call-server';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FormTextField } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';

export function ReplySheet({
  review,
  onClose,
}: {
  review: Review;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(replyFormSchema, { text: review.reply?.text ?? '' });
  const post = useFormAction(form, async ({ text }) => {
    await callServer('replyToReview', { jobId: review.id, text });
    onClose();
  });
  return (
    <FormSheet title={t('reviews.reply')} isDirty={form.formState.isDirty} onClose={onClose}>
      {review.text ? (
        <AppText tone="muted" numberOfLines={4}>
          {review.text}
        </AppText>
      ) : null}
      <FormTextField control={form.control} name="text" label={t('reviews.replyField')} multiline />
      <ActionButton label={t('reviews.postReply')} icon="send" action={post} />
    </FormSheet>
  );
}
