import { countPricesByBin, PRICE_BIN_WIDTH_CENTS, type LocalPrices } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING } from '../../../theme';
import { PriceHistogram } from '../filters/PriceHistogram';

const BIN_COUNT = 7;
const MEDIAN_BIN_INDEX = 3;

export function MedianCard({ localPrices }: { localPrices: LocalPrices | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible gap="xs">
      <AppText variant="overline" color="textMuted">
        {t('list.median.title')}
      </AppText>
      {localPrices ? (
        <MedianFigures {...localPrices} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('list.median.empty')}
        </AppText>
      )}
    </Card>
  );
}

function MedianFigures({ medianCents, pricesCents }: LocalPrices): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const medianBinLimitCents = medianCents + PRICE_BIN_WIDTH_CENTS / 2;
  const counts = countPricesByBin(
    pricesCents,
    medianBinLimitCents - MEDIAN_BIN_INDEX * PRICE_BIN_WIDTH_CENTS,
    BIN_COUNT,
  );

  return (
    <Row gap="md" align="flex-end">
      <Column isFlexible>
        <AppText variant="figureDisplay" style={styles.price}>
          {formatPrice(medianCents)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('list.median.source', { count: pricesCents.length })}
        </AppText>
      </Column>
      <PriceHistogram
        counts={counts}
        isHighlighted={(binIndex) => binIndex === MEDIAN_BIN_INDEX}
        style={styles.histogram}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { fontSize: 30, lineHeight: 36 },
  histogram: { width: '35%', height: 52, marginBottom: SPACING.xs },
});
