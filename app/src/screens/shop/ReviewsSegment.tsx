import type { Review } from '@drehpunkt/domain';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewCard } from '../../components/shops/ReviewCard';
import { EmptyState } from '../../components/states/EmptyState';
import { NextPageFooter } from '../../components/states/NextPageFooter';
import { QueryStates } from '../../components/states/QueryStates';
import { SkeletonRows } from '../../components/states/Skeleton';
import { RatingDistribution } from './RatingDistribution';
import { ReviewMenu } from './ReviewMenu';
import type { ShopDetail } from './useShopDetail';

interface ReviewsSegmentProps {
  detail: ShopDetail;
  query: UseInfiniteQueryResult<Review[]>;
}

export function ReviewsSegment({ detail: { shop, isOwner }, query }: ReviewsSegmentProps): ReactNode {
  const { t } = useTranslation();
  const emptyMessage = isOwner ? t('shop.reviews.emptyOwnerMessage') : t('shop.reviews.emptyMessage');

  return (
    <>
      {shop && shop.ratingCount > 0 && <RatingDistribution rating={shop} />}
      <QueryStates
        query={query}
        layout="section"
        skeleton={<SkeletonRows rowCount={3} />}
        isEmpty={(reviews) => reviews.length === 0 && !query.hasNextPage}
        emptyState={
          <EmptyState
            isCompact
            artwork="doner"
            icon={Star}
            title={t('shop.reviews.emptyTitle')}
            message={emptyMessage}
          />
        }
      >
        {(reviews) =>
          reviews.map((review) => (
            <ReviewCard key={review.id} review={review} actions={<ReviewMenu review={review} />} />
          ))
        }
      </QueryStates>
      <NextPageFooter query={query} />
    </>
  );
}
