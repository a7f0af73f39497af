import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryReviews } from '@/domain/reviews/queries';
import type { Review } from '@/domain/reviews/review';
import { useShopId } from '@/src/auth/useSession';
import { useBlocks } from '@/src/components/moderation/useBlocks';
import { useSeenTarget } from '@/src/components/notices/useSeenNotices';
import { ReplySheet } from '@/src/components/reviews/ReplySheet';
import { ReviewCard } from '@/src/components/reviews/ReviewCard';
import { NoReviews } from '@/src/components/reviews/ReviewList';
import { ShopPills } from '@/src/components/shops/ShopPills';
import { Button } from '@/src/components/ui/Button';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { PillRow } from '@/src/components/ui/Pill';
import { useLiveQuery } from '@/src/hooks/useLive';
import { useShop } from '@/src/hooks/useShop';

const PAGE_SIZE = 30;

export function ShopReviewsScreen(): ReactNode {
  const { t } = useTranslation();
  const shop = useShop().data;
  const reviews = useLiveQuery(queryReviews(useShopId(), PAGE_SIZE));
  const blocks = useBlocks().data;
  const [answeredReview, setAnsweredReview] = useState<Review | null>(null);
  useSeenTarget('reviews');

  return (
    <>
      <ListScreen
        eyebrow={t('office.hub.title')}
        title={t('reviews.title')}
        detail={t('reviews.detail')}
        header={
          shop && (
            <PillRow>
              <ShopPills shop={shop} />
            </PillRow>
          )
        }
        source={reviews}
        getKey={(review) => review.id}
        renderItem={(review) => (
          <ReviewCard key={review.id} review={review} blocks={blocks}>
            <Button
              label={t(review.reply ? 'reviews.editReply' : 'reviews.reply')}
              icon="message-square"
              variant="secondary"
              size="small"
              onPress={() => setAnsweredReview(review)}
            />
          </ReviewCard>
        )}
        emptyState={<NoReviews />}
      />
      {answeredReview && (
        <ReplySheet review={answeredReview} onClose={() => setAnsweredReview(null)} />
      )}
    </>
  );
}
