import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../routes';
import { OwnerGuard } from './OwnerGuard';
import { OfferCard } from './posts/OfferCard';
import { OfferSheet } from './posts/OfferSheet';
import { PostListScreen } from './posts/PostListScreen';

export function OwnerOffersScreen({ route }: StackScreenProps<'OwnerOffers'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnerGuard title={t('owner.offers.title')} shopId={route.params.shopId}>
      {(props) => <PostListScreen {...props} kind="offers" CardComponent={OfferCard} SheetComponent={OfferSheet} />}
    </OwnerGuard>
  );
}
