import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { useTheme } from '../../../theme';
import type { ChartScale, LineSegment } from './chartLayout';

export const PLOT_HEIGHT = 120;
/** LineChart draws its baseline this far above the bottom of its `height`. */
const BASELINE_OFFSET = 1;

interface ChartLineProps {
  segment: LineSegment;
  scale: ChartScale;
  monthWidth: number;
  selectedIndex: number;
}

/**
 * Draws one segment, with each point in the middle of its month's column. LineChart would interpolate a missing value
 * or draw it as zero, and in a right-to-left layout it mirrors its line but not its labels, so it gets neither.
 */
export function ChartLine({ segment, scale, monthWidth, selectedIndex }: ChartLineProps): ReactNode {
  const { colors } = useTheme();
  const { startIndex, pricesCents } = segment;
  const data = pricesCents.map((priceCents, index) => {
    const isSelected = startIndex + index === selectedIndex;
    return {
      value: priceCents - scale.minCents,
      dataPointColor: isSelected ? colors.textPrimary : colors.accent,
      dataPointRadius: isSelected ? 5.5 : 3.5,
    };
  });

  // The box has exactly LineChart's own width, because the line is mirrored around the centre of that width.
  return (
    <View
      aria-hidden
      testID="chart-line"
      style={[styles.box, { start: startIndex * monthWidth, width: (data.length + 0.5) * monthWidth }]}
    >
      <LineChart
        data={data}
        height={PLOT_HEIGHT}
        maxValue={scale.maxCents - scale.minCents}
        spacing={monthWidth}
        initialSpacing={monthWidth / 2}
        endSpacing={0}
        color={colors.accent}
        thickness={3}
        areaChart={data.length > 1}
        startFillColor={colors.accent}
        endFillColor={colors.accent}
        startOpacity={0.24}
        endOpacity={0.04}
        disableScroll
        hideAxesAndRules
        xAxisThickness={0}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', top: BASELINE_OFFSET, pointerEvents: 'none' },
});
