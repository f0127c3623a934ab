import type { ShopRating } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/display/AppText';
import { ProgressBar } from '../../components/display/ProgressBar';
import { Stars } from '../../components/display/Stars';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useFormatters } from '../../i18n/formatters';

export function RatingDistribution({ rating }: { rating: ShopRating }): ReactNode {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  const bars = rating.ratingDistribution.map((count, index) => ({ stars: index + 1, count })).reverse();

  return (
    <Card>
      <Row gap="xl">
        <Column gap="xs" align="center">
          <AppText variant="display">{formatRating(rating.ratingAvg)}</AppText>
          <Stars stars={Math.round(rating.ratingAvg)} />
          <AppText variant="caption" color="textMuted">
            {t('shop.reviews.ratingCount', { count: rating.ratingCount })}
          </AppText>
        </Column>
        <Column isFlexible>
          {bars.map(({ stars, count }) => (
            <Row key={stars} gap="sm">
              <AppText aria-hidden variant="figureSmall" color="textMuted">
                {stars}
              </AppText>
              <Column isFlexible>
                <ProgressBar fraction={count / rating.ratingCount} label={t('common.stars', { stars })} />
              </Column>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}
