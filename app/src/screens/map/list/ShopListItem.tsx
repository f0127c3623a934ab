import type { NearbyShop } from '@drehpunkt/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Tag } from '../../../components/display/Tag';
import { Row } from '../../../components/layout/Row';
import { ShopRow } from '../../../components/shops/ShopRow';
import { useFormatters } from '../../../i18n/formatters';
import { useStackNavigation } from '../../../routes';
import { SPACING } from '../../../theme';
import { useMedianComparison } from './useMedianComparison';

/** A smaller difference leaves the space to the verified tag. */
const MIN_TAGGED_DIFFERENCE_CENTS = 50;

interface ShopListItemProps extends NearbyShop {
  medianCents: number | null;
}

export const ShopListItem = memo(function ShopListItem({
  shop,
  distanceMeters,
  medianCents,
}: ShopListItemProps): ReactNode {
  const navigation = useStackNavigation();
  const differenceCents = shop.priceCents === null || medianCents === null ? 0 : shop.priceCents - medianCents;
  const isTagged = Math.abs(differenceCents) >= MIN_TAGGED_DIFFERENCE_CENTS;

  return (
    <Touchable onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })} style={styles.item}>
      <ShopRow
        shop={shop}
        distanceMeters={distanceMeters}
        priceTag={isTagged ? <DifferenceTag differenceCents={differenceCents} /> : null}
      />
    </Touchable>
  );
});

function DifferenceTag({ differenceCents }: { differenceCents: number }): ReactNode {
  const price = useFormatters().formatPrice(Math.abs(differenceCents));
  const comparison = useMedianComparison(differenceCents);
  return (
    <Row aria-label={comparison}>
      {differenceCents < 0 ? <Tag tone="accent" label={`−${price}`} /> : <Tag label={`+${price}`} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: SPACING.md },
});
