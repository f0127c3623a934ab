import type { PriceReportItem } from '@drehpunkt/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePriceReports } from '../../api/moderation';
import { useNow } from '../../catalog/useNow';
import { IconButton } from '../../components/controls/IconButton';
import { AppText } from '../../components/display/AppText';
import { Column } from '../../components/layout/Column';
import { ListCard } from '../../components/layout/ListCard';
import { Row } from '../../components/layout/Row';
import { VerifiedTag } from '../../components/shops/VerifiedTag';
import { EmptyState } from '../../components/states/EmptyState';
import { NextPageFooter } from '../../components/states/NextPageFooter';
import { QueryStates } from '../../components/states/QueryStates';
import { ListCardSkeleton } from '../../components/states/Skeleton';
import { useFormatters } from '../../i18n/formatters';
import { SPACING } from '../../theme';
import { formatByline } from './formatByline';
import type { PromptProps } from './prompts';

interface PriceReportListProps extends PromptProps {
  shopId: string;
}

export function PriceReportList(props: PriceReportListProps): ReactNode {
  const { t } = useTranslation();
  const query = usePriceReports(props.shopId);
  const emptyState = (
    <EmptyState isCompact artwork="doner" title={t('common.shop.noPrice')} message={t('admin.shop.noReports')} />
  );

  return (
    <QueryStates query={query} layout="section" skeleton={<ListCardSkeleton rowCount={3} />} emptyState={emptyState}>
      {(reports) => (
        <Column>
          <ListCard>
            {reports.map((report) => (
              <PriceReportRow key={report.id} {...props} report={report} />
            ))}
          </ListCard>
          <NextPageFooter query={query} />
        </Column>
      )}
    </QueryStates>
  );
}

function PriceReportRow({ shopId, report, openPrompt }: PriceReportListProps & { report: PriceReportItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDateAge, formatDish, formatPrice } = useFormatters();
  const age = formatDateAge(report.reportDate, useNow());
  const subject = `${formatDish(report.dish)} · ${formatPrice(report.priceCents)}`;

  function openVoidPrompt(): void {
    openPrompt({
      action: 'voidPrice',
      subject,
      message: t('admin.effects.voidPrice'),
      sendRequest: (backend, reason) =>
        backend.callFunction('voidPriceReport', { shopId, reportId: report.id, reason }),
    });
  }

  return (
    <Row gap="sm" style={styles.row}>
      <Column isFlexible>
        <Row gap="sm" isWrapping>
          <AppText variant="figure">{formatPrice(report.priceCents)}</AppText>
          {report.source === 'owner' && <VerifiedTag />}
        </Row>
        <AppText variant="label">{formatDish(report.dish)}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatByline(t, report.authorHandle, age)}
        </AppText>
      </Column>
      <IconButton
        icon={Trash}
        color="danger"
        label={`${t('admin.actions.voidPrice')}: ${subject}`}
        onPress={openVoidPrompt}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
