import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryReviews } from '@/domain/reviews/queries';
import { useLiveQuery } from '@/src/hooks/useLive';
import { useBlocks } from '../moderation/useBlocks';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { ShowMoreButton } from '../ui/ShowMoreButton';
import { ReviewCard } from './ReviewCard';

const PAGE_SIZE = 5;

export function NoReviews(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon="star" title={t('reviews.empty')} detail={t('reviews.emptyDetail')} />;
}

/** A shop's latest reviews, as a section of a scrolling screen. */
export function ReviewList({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const source = useLiveQuery(queryReviews(shopId, PAGE_SIZE));
  const blocks = useBlocks().data;
  return (
    <Section title={t('reviews.title')}>
      <Loaded source={source} skeletonRows={1}>
        {(reviews) =>
          reviews.length === 0 ? (
            <NoReviews />
          ) : (
            reviews.map((review) => <ReviewCard key={review.id} review={review} blocks={blocks} />)
          )
        }
      </Loaded>
      <ShowMoreButton onPress={source.loadMore} />
    </Section>
  );
}
