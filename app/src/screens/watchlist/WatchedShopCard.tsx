import { computeDistanceMeters, type Shop, type ShopSummary } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOffers } from '../../api/shopPosts';
import { useUserPosition } from '../../catalog/locationStore';
import { Touchable } from '../../components/controls/Touchable';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { OfferBanner } from '../../components/shops/OfferBanner';
import { PriceTrendTag } from '../../components/shops/PriceTrendTag';
import { ShopRow } from '../../components/shops/ShopRow';
import { useFormatters } from '../../i18n/formatters';
import { useStackNavigation } from '../../routes';
import { SPACING } from '../../theme';

interface WatchedShopCardProps {
  shop: ShopSummary;
  priceChange: Shop['priceChange'];
  onRemove: () => unknown;
}

export function WatchedShopCard({ shop, priceChange, onRemove }: WatchedShopCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const position = useUserPosition();
  const offers = useOffers(shop.id).data;

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityActions={[{ name: 'remove', label: t('watchlist.remove') }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'remove' && onRemove()}
        onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
        style={styles.content}
      >
        <ShopRow
          shop={shop}
          distanceMeters={position && computeDistanceMeters(position, shop)}
          priceTag={priceChange && <PriceChangeTag {...priceChange} />}
        />
        {offers?.map((offer) => (
          <OfferBanner key={offer.id} offer={offer} />
        ))}
      </Touchable>
    </Card>
  );
}

function PriceChangeTag({ deltaCents, date }: { deltaCents: number; date: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const amount = formatPrice(Math.abs(deltaCents));
  const labelKey = deltaCents > 0 ? 'watchlist.priceRose' : 'watchlist.priceFell';

  return (
    <Row role="img" aria-label={t(labelKey, { amount, date: formatDate(date, 'date') })}>
      <PriceTrendTag deltaCents={deltaCents} label={amount} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: SPACING.sm, padding: SPACING.md },
});
