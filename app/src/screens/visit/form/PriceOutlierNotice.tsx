import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/controls/TextButton';
import { AppText } from '../../../components/display/AppText';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useOpenIssueReport } from '../../../components/shops/useOpenIssueReport';
import { useFormatters } from '../../../i18n/formatters';
import { createStylesHook, RADII, SPACING } from '../../../theme';

interface PriceOutlierNoticeProps {
  shopId: string;
  referenceCents: number;
  onCorrect: () => void;
  onSaveWithoutPrice: () => void;
}

export function PriceOutlierNotice({
  shopId,
  referenceCents,
  onCorrect,
  onSaveWithoutPrice,
}: PriceOutlierNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const openIssueReport = useOpenIssueReport();
  const styles = useStyles();

  return (
    <Column style={styles.notice}>
      <AppText variant="label">{t('visit.price.reference', { price: formatPrice(referenceCents) })}</AppText>
      <AppText variant="caption" color="textSecondary">
        {t('visit.price.outlier')}
      </AppText>
      <Row isWrapping style={styles.actions}>
        <TextButton color="danger" label={t('visit.price.correct')} onPress={onCorrect} />
        <TextButton color="danger" label={t('visit.price.saveWithout')} onPress={onSaveWithoutPrice} />
        <TextButton
          color="danger"
          label={t('visit.price.report')}
          onPress={() => openIssueReport({ kind: 'shop', shopId }, 'price')}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.dangerSubtle,
  },
  actions: { columnGap: SPACING.xl },
}));
