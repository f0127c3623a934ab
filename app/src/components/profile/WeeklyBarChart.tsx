import type { WeeklyVisitCount } from '@drehpunkt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useFormatters } from '../../i18n/formatters';
import { SPACING, useTheme } from '../../theme';
import { AppText } from '../display/AppText';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

const CHART_HEIGHT = 80;
const BAR_GAP = 6;
/** Keeps a single visit from filling the whole height. */
const MIN_AXIS_MAXIMUM = 3;

interface WeeklyBarChartProps {
  weeks: WeeklyVisitCount[];
  isHighlighted: (week: WeeklyVisitCount) => boolean;
}

/** Bars and labels are rows of equal cells without one-sided margins, so they mirror together in Arabic. */
export function WeeklyBarChart({ weeks, isHighlighted }: WeeklyBarChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const cellWidth = width / weeks.length;
  const bars = weeks.map((week) => ({
    value: week.visitCount,
    frontColor: isHighlighted(week) ? colors.accent : colors.borderStrong,
  }));

  return (
    <Column>
      <View aria-hidden style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={CHART_HEIGHT}
            maxValue={Math.max(MIN_AXIS_MAXIMUM, ...bars.map((bar) => bar.value))}
            minHeight={4}
            barWidth={cellWidth}
            barStyle={{ width: cellWidth - BAR_GAP, marginHorizontal: BAR_GAP / 2 }}
            barBorderRadius={6}
            spacing={0}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            yAxisExtraHeight={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            hideAxesAndRules
            disableScroll
            disablePress
          />
        )}
      </View>
      <Row>
        {weeks.map((week) => (
          <WeekLabel key={week.weekStart} {...week} />
        ))}
      </Row>
    </Column>
  );
}

function WeekLabel({ weekStart, visitCount }: WeeklyVisitCount): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const label = t('profile.chart.week', {
    date: formatDate(weekStart, 'date'),
    visits: t('profile.visitCount', { count: visitCount }),
  });

  return (
    <Column accessible role="img" aria-label={label} isFlexible>
      <AppText variant="figureSmall" color="textMuted" isCentered maxFontSizeMultiplier={1.2}>
        {visitCount}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT + SPACING.sm, marginTop: SPACING.xs, overflow: 'hidden' },
});
