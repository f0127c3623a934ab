import type { TrendPoint } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Column } from '../../../components/layout/Column';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING } from '../../../theme';
import { PLOT_HEIGHT } from './ChartLine';

/** Fits the longest short month name of the seven languages. */
const MONTH_LABEL_WIDTH = 44;
/** Larger axis labels would overlap; the selected value above the chart scales fully. */
const MAX_FONT_SCALE = 1.2;

export function PriceAxis({ ticksCents }: { ticksCents: number[] }): ReactNode {
  const { formatAmount } = useFormatters();
  return (
    <Column aria-hidden justify="space-around" style={styles.priceAxis}>
      {ticksCents.map((tickCents) => (
        <AppText
          key={tickCents}
          variant="figureSmall"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.priceLabel}
        >
          {formatAmount(tickCents)}
        </AppText>
      ))}
    </Column>
  );
}

/** Labels the current month, and as many earlier ones as fit. */
export function MonthAxis({ points, monthWidth }: { points: TrendPoint[]; monthWidth: number }): ReactNode {
  const { formatDate } = useFormatters();
  const labelInterval = Math.ceil(MONTH_LABEL_WIDTH / monthWidth);

  return (
    <View aria-hidden style={styles.monthAxis}>
      {points.map(
        ({ month }, index) =>
          (points.length - 1 - index) % labelInterval === 0 && (
            <AppText
              key={month}
              variant="caption"
              color="textMuted"
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[styles.monthLabel, { start: (index + 0.5) * monthWidth - MONTH_LABEL_WIDTH / 2 }]}
            >
              {formatDate(month, 'shortMonth')}
            </AppText>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  priceAxis: { height: PLOT_HEIGHT },
  priceLabel: { fontSize: 11 },
  monthAxis: { height: 22, marginTop: SPACING.xs },
  monthLabel: { position: 'absolute', width: MONTH_LABEL_WIDTH, fontSize: 11 },
});
