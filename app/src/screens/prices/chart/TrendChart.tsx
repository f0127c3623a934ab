import type { TrendPoint } from '@drehpunkt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import { Column } from '../../../components/layout/Column';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../i18n/formatters';
import { createStylesHook, useTheme } from '../../../theme';
import { MonthAxis, PriceAxis } from './ChartAxes';
import { computeChartScale, listLineSegments } from './chartLayout';
import { ChartLine, PLOT_HEIGHT } from './ChartLine';

/** A shorter horizontal movement leaves the touch to the scrolling list. */
const DRAG_ACTIVATION_DISTANCE = 8;

/** Renders nothing unless a month has a price. A tap or a drag selects the month whose value is shown. */
export function TrendChart({ points }: { points: TrendPoint[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const { isRtl } = useTheme();
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number>();

  const segments = listLineSegments(points);
  const selectedIndex = touchedIndex ?? points.map((point) => point.priceCents !== null).lastIndexOf(true);
  const selectedPoint = points[selectedIndex];
  if (segments.length === 0 || !selectedPoint) return null;

  const scale = computeChartScale(segments.flatMap((segment) => segment.pricesCents));
  const monthWidth = plotWidth / points.length;
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => {
      const index = Math.floor((isRtl ? plotWidth - x : x) / monthWidth);
      if (points[index]) setTouchedIndex(index);
    });

  function formatValue({ priceCents }: TrendPoint): string {
    return priceCents === null ? t('prices.trend.noValue') : formatPrice(priceCents);
  }

  return (
    <Column>
      <Row accessible gap="sm" justify="space-between">
        <AppText variant="caption" color="textSecondary">
          {formatDate(selectedPoint.month, 'month')}
        </AppText>
        <AppText variant="captionStrong">{formatValue(selectedPoint)}</AppText>
      </Row>
      <Row gap="sm" align="flex-start">
        <PriceAxis ticksCents={scale.ticksCents} />
        <Column isFlexible onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}>
          <Column justify="space-around" style={styles.plot}>
            {scale.ticksCents.map((tickCents) => (
              <Divider key={tickCents} />
            ))}
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.months}>
                {points.map((point, index) => (
                  <Touchable
                    key={point.month}
                    aria-label={`${formatDate(point.month, 'month')}: ${formatValue(point)}`}
                    onPress={() => setTouchedIndex(index)}
                    style={styles.month}
                  >
                    {index === selectedIndex && <View style={styles.cursor} />}
                  </Touchable>
                ))}
              </View>
            </GestureDetector>
            {plotWidth > 0 &&
              segments.map((segment) => (
                <ChartLine
                  key={segment.startIndex}
                  segment={segment}
                  scale={scale}
                  monthWidth={monthWidth}
                  selectedIndex={selectedIndex}
                />
              ))}
          </Column>
          <MonthAxis points={points} monthWidth={monthWidth} />
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  plot: { height: PLOT_HEIGHT },
  months: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  month: { flex: 1, alignItems: 'center' },
  cursor: { flex: 1, width: 1, marginTop: 4, backgroundColor: colors.borderStrong },
}));
