import type { Review } from '@drehpunkt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../api/queryState';
import { useReviews } from '../../api/reviews';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import type { StackScreenProps } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { FriendVisits } from './FriendVisits';
import { InfoSegment } from './InfoSegment';
import { MenuSegment } from './MenuSegment';
import { ReviewsSegment } from './ReviewsSegment';
import { ShopAgeBanner } from './ShopAgeBanner';
import { ShopDetailLayout } from './ShopDetailLayout';
import { ShopHeadline } from './ShopHeadline';
import { ShopNotice } from './ShopNotice';
import { ShopOffers } from './ShopOffers';
import { UnavailableShop } from './UnavailableShop';
import { useShopDetail, type ShopDetail } from './useShopDetail';

const SEGMENTS = ['menu', 'reviews', 'info'] as const;
type Segment = (typeof SEGMENTS)[number];

export function ShopDetailScreen({ route }: StackScreenProps<'ShopDetail'>): ReactNode {
  const { shopId } = route.params;
  const { detail, query } = useShopDetail(shopId);
  // A deep link can replace `shopId` on the mounted screen.
  return detail ? <AvailableShop key={shopId} detail={detail} query={query} /> : <UnavailableShop query={query} />;
}

function AvailableShop({ detail, query }: { detail: ShopDetail; query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { id: shopId, coverPhotoId } = detail.summary;
  const isActive = detail.status === 'active';
  const reviewsQuery = useReviews(shopId, useCurrentUser()?.id, isActive);
  const [selectedSegment, setSelectedSegment] = useState<Segment>('menu');
  const segment = isActive ? selectedSegment : 'info';

  return (
    <ShopDetailLayout detail={detail} photoIds={listPhotoIds(coverPhotoId, reviewsQuery.data ?? [])}>
      <ShopHeadline detail={detail} />
      <ShopAgeBanner detail={detail} query={query} />
      <ShopNotice detail={detail} />
      <FriendVisits shopId={shopId} />
      <ShopOffers shopId={shopId} />
      {isActive && (
        <SegmentedControl
          options={SEGMENTS}
          getLabel={(option) => t(`shop.segments.${option}`)}
          value={segment}
          onChange={setSelectedSegment}
        />
      )}
      {segment === 'menu' && <MenuSegment detail={detail} />}
      {segment === 'reviews' && <ReviewsSegment detail={detail} query={reviewsQuery} />}
      {segment === 'info' && <InfoSegment detail={detail} />}
    </ShopDetailLayout>
  );
}

function listPhotoIds(coverPhotoId: string | null, reviews: Review[]): string[] {
  const reviewPhotoIds = reviews.flatMap((review) => review.photos.map((photo) => photo.id));
  return coverPhotoId ? [...new Set([coverPhotoId, ...reviewPhotoIds])] : reviewPhotoIds;
}
