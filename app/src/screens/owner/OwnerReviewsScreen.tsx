import type { Review } from '@drehpunkt/domain';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnerReviews } from '../../api/owner';
import { Button } from '../../components/controls/Button';
import { useFormSheet } from '../../components/forms/useFormSheet';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { NextPageFooter } from '../../components/states/NextPageFooter';
import { QueryStates } from '../../components/states/QueryStates';
import { CardSkeletons } from '../../components/states/Skeleton';
import { useStackNavigation, type StackScreenProps } from '../../routes';
import { OwnerGuard, type OwnedShopProps } from './OwnerGuard';
import { OwnerReviewCard } from './OwnerReviewCard';
import { ReplySheet } from './ReplySheet';

export function OwnerReviewsScreen({ route }: StackScreenProps<'OwnerReviews'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnerGuard title={t('owner.reviews.title')} shopId={route.params.shopId}>
      {(props) => <ReviewList {...props} />}
    </OwnerGuard>
  );
}

function ReviewList({ shop, header }: OwnedShopProps): ReactNode {
  const query = useOwnerReviews(shop.id);
  const sheet = useFormSheet<Review>();

  return (
    <Screen header={header} isScrollable={false}>
      <QueryStates query={query} layout="list" skeleton={<CardSkeletons />} emptyState={<NoReviews shopId={shop.id} />}>
        {(reviews) => (
          <ScreenList
            data={reviews}
            separator="gap"
            keyExtractor={(review) => review.id}
            renderItem={({ item }) => <OwnerReviewCard review={item} onReply={() => sheet.openSheet(item)} />}
            ListFooterComponent={<NextPageFooter query={query} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryStates>
      {sheet.target && (
        <ReplySheet key={sheet.openCount} {...sheet.visibility} shopId={shop.id} review={sheet.target} />
      )}
    </Screen>
  );
}

function NoReviews({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <EmptyState
      artwork="doner"
      icon={MessageSquare}
      title={t('shop.reviews.emptyTitle')}
      message={t('shop.reviews.emptyOwnerMessage')}
    >
      <Button label={t('owner.dashboard.viewShop')} onPress={() => navigation.navigate('ShopDetail', { shopId })} />
    </EmptyState>
  );
}
