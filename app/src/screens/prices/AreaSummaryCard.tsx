import {
  computeTrendChange,
  listTrendPoints,
  MIN_PRICED_SHOP_COUNT,
  type AreaLevel,
  type PriceArea,
  type TrendChange,
} from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../catalog/useNow';
import { AppText } from '../../components/display/AppText';
import { ProgressBar } from '../../components/display/ProgressBar';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { PriceTrendTag } from '../../components/shops/PriceTrendTag';
import { useFormatters } from '../../i18n/formatters';
import { TrendChart } from './chart/TrendChart';

interface AreaProps {
  area: PriceArea;
  level: AreaLevel;
}

export function AreaSummaryCard({ area, level }: AreaProps): ReactNode {
  const { formatPrice } = useFormatters();
  const points = listTrendPoints(area.monthlyCents, useNow());
  const change = computeTrendChange(points);

  return (
    <Card gap="lg">
      {area.priceCents === null ? (
        <MissingPrice area={area} level={level} />
      ) : (
        <Column gap="xs">
          <Row gap="xs" justify="space-between" isWrapping>
            <AppText variant="figureDisplay">{formatPrice(area.priceCents)}</AppText>
            {change && <TrendChangeTag {...change} />}
          </Row>
          <PriceSource area={area} level={level} />
        </Column>
      )}
      <TrendChart points={points} />
    </Card>
  );
}

function TrendChangeTag({ deltaCents, startMonth }: TrendChange): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const values = { amount: formatPrice(Math.abs(deltaCents)), month: formatDate(startMonth, 'shortMonth') };
  const direction = deltaCents > 0 ? 'increase' : 'decrease';

  return (
    <PriceTrendTag
      deltaCents={deltaCents}
      label={t(`prices.trend.${deltaCents === 0 ? 'unchanged' : direction}`, values)}
    />
  );
}

function PriceSource({ area, level }: AreaProps): ReactNode {
  const { t } = useTranslation();
  const shopSource = area.isVerified ? t('prices.ownerPrice') : t('prices.communityPrice');
  const source = level === 'shop' ? shopSource : t('prices.medianOfShops', { count: area.pricedShopCount });

  return (
    <AppText variant="caption" color="textMuted">
      {source} · {t('prices.reportCount', { count: area.reportCount })}
    </AppText>
  );
}

function MissingPrice({ area, level }: AreaProps): ReactNode {
  const { t } = useTranslation();

  if (level === 'shop') {
    return (
      <Column gap="xs">
        <AppText variant="heading">{t('common.shop.noPrice')}</AppText>
        <AppText color="textSecondary">{t('prices.sparse.shop')}</AppText>
      </Column>
    );
  }

  return (
    <Column gap="sm">
      <AppText role="heading" variant="heading">
        {t('prices.sparse.title')}
      </AppText>
      <AppText color="textSecondary">
        {t('prices.sparse.missingShops', { count: MIN_PRICED_SHOP_COUNT - area.pricedShopCount })}
      </AppText>
      <Row gap="md">
        <Column isFlexible>
          <ProgressBar fraction={area.pricedShopCount / MIN_PRICED_SHOP_COUNT} label={t('prices.sparse.progress')} />
        </Column>
        <AppText variant="figureSmall" color="textMuted">
          {area.pricedShopCount}/{MIN_PRICED_SHOP_COUNT}
        </AppText>
      </Row>
    </Column>
  );
}
