import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { AppText } from '../../components/display/AppText';
import { Row } from '../../components/layout/Row';
import { useFormatters } from '../../i18n/formatters';
import { createStylesHook, RADII, SIZES, SPACING, useTheme } from '../../theme';

interface PriceQuestionProps {
  priceCents: number;
  isPending: boolean;
  onConfirm: () => void;
  onEdit: () => void;
}

export function PriceQuestion({ priceCents, isPending, onConfirm, onEdit }: PriceQuestionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatPrice } = useFormatters();

  return (
    <Row gap="sm" justify="space-between" isWrapping style={styles.question}>
      <AppText variant="label">{t('facts.price.question', { price: formatPrice(priceCents) })}</AppText>
      {isPending ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />
      ) : (
        <Row gap="xs" isWrapping style={styles.answers}>
          <Chip icon={Check} label={t('facts.yes')} onPress={onConfirm} />
          <Chip label={t('facts.price.change')} onPress={onEdit} />
        </Row>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  question: {
    minHeight: SIZES.button,
    marginBottom: SPACING.md,
    padding: SPACING.sm,
    paddingStart: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  answers: { flexShrink: 1 },
}));
