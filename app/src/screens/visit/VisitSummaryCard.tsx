import type { ReactNode } from 'react';
import { AppText } from '../../components/display/AppText';
import { Stars } from '../../components/display/Stars';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useFormatters } from '../../i18n/formatters';
import type { VisitSummary } from '../../sync/queuedVisit';

export function VisitSummaryCard({ visit, children }: { visit: VisitSummary; children?: ReactNode }): ReactNode {
  const { formatDish, formatPrice } = useFormatters();
  return (
    <Card gap="md">
      <Column gap="xs">
        <Row gap="md" justify="space-between">
          <AppText variant="bodyStrong">{visit.shopName}</AppText>
          <Stars stars={visit.stars} size={18} />
        </Row>
        <Row gap="md">
          <Column isFlexible>
            <AppText color="textSecondary">{formatDish(visit.dish)}</AppText>
          </Column>
          {visit.priceCents !== null && <AppText variant="figure">{formatPrice(visit.priceCents)}</AppText>}
        </Row>
      </Column>
      {children}
    </Card>
  );
}
