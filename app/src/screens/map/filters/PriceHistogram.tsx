import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Row } from '../../../components/layout/Row';
import { createStylesHook } from '../../../theme';

interface PriceHistogramProps {
  counts: number[];
  isHighlighted: (binIndex: number) => boolean;
  /** Must set the height. */
  style: StyleProp<ViewStyle>;
}

export function PriceHistogram({ counts, isHighlighted, style }: PriceHistogramProps): ReactNode {
  const styles = useStyles();
  const maxCount = Math.max(1, ...counts);

  return (
    <Row aria-hidden align="flex-end" gap="xs" style={style}>
      {counts.map((count, index) => (
        <View
          key={index}
          style={[styles.bar, isHighlighted(index) && styles.highlighted, { height: `${(count / maxCount) * 100}%` }]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flex: 1, minHeight: 3, borderRadius: 4, backgroundColor: colors.border },
  highlighted: { backgroundColor: colors.accent },
}));
