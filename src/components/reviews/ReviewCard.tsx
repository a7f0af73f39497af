import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findBlock, type Block } from '@/domain/moderation/block';
import type { Party } from '@/domain/moderation/party';
import type { Review } from '@/domain/reviews/review';
import { useProfile } from '@/src/auth/useSession';
import { useFormat } from '@/src/i18n/useFormat';
import { ModerationButton } from '../moderation/ModerationButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Stars } from './Stars';

interface ReviewCardProps extends PropsWithChildren {
  review: Review;
  /** The reader's blocks, which hide what their targets wrote. */
  blocks: Block[] | undefined;
}

function ShopReply({ review, text }: { review: Review; text: string }): ReactNode {
  const { t } = useTranslation();
  const { shopId, shopName, id: jobId } = review;
  const isOwnReply = useProfile().shopId === shopId;
  return (
    <View className="flex-row gap-2 rounded-md bg-card p-3">
      <View className="flex-1 gap-1">
        <AppText variant="detail" tone="accent" isBold>
          {t('reviews.shopReply')}
        </AppText>
        <AppText>{text}</AppText>
      </View>
      {!isOwnReply && (
        <ModerationButton content={{ type: 'reply', shopId, jobId }} authorName={shopName} />
      )}
    </View>
  );
}

export function ReviewCard({ review, blocks = [], children }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const reader: Party = { type: 'user', id: useProfile().id };
  const { author, reply, shopId, id: jobId } = review;

  if (author && findBlock(blocks, reader, { type: 'user', id: author.id })) {
    return (
      <Card>
        <AppText tone="muted">{t('reviews.hidden')}</AppText>
      </Card>
    );
  }
  return (
    <Card>
      <View className="flex-row gap-2">
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Stars rating={review.rating} />
            <AppText isBold className="shrink">
              {author?.firstName ?? t('reviews.formerCustomer')}
            </AppText>
          </View>
          <AppText variant="detail" tone="muted">
            {t(`shared.category.${review.category}`)} · {formatInstant(review.createdAt, 'date')}
          </AppText>
        </View>
        {author && author.id !== reader.id && (
          <ModerationButton
            content={{ type: 'review', shopId, jobId }}
            authorName={author.firstName}
          />
        )}
      </View>
      {review.text ? <AppText>{review.text}</AppText> : null}
      {reply && !findBlock(blocks, reader, { type: 'shop', id: shopId }) && (
        <ShopReply review={review} text={reply.text} />
      )}
      {children}
    </Card>
  );
}
