import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Row } from '../../components/layout/Row';
import { VerifiedTag } from '../../components/shops/VerifiedTag';
import { useFormatters } from '../../i18n/formatters';
import { SPACING } from '../../theme';

export function MenuPrice({ priceCents, isVerified }: { priceCents: number; isVerified: boolean }): ReactNode {
  const { formatPrice } = useFormatters();
  return (
    <Row justify="flex-end" style={styles.price}>
      {isVerified && <VerifiedTag />}
      <AppText variant="figure">{formatPrice(priceCents)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen the tag wraps below the price.
  price: { maxWidth: '52%', flexWrap: 'wrap-reverse', columnGap: SPACING.sm },
});
