import type { ReactNode } from 'react';
import { useServices } from '../../services/appServices';
import { createStylesHook, RADII, SPACING } from '../../theme';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Row';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Option> {
  options: readonly Option[];
  getLabel: (option: Option) => string;
  value: Option;
  onChange: (option: Option) => void;
}

export function SegmentedControl<Option extends string>({
  options,
  getLabel,
  value,
  onChange,
}: SegmentedControlProps<Option>): ReactNode {
  const styles = useStyles();
  const { system } = useServices();

  function selectOption(option: Option): void {
    system.triggerHaptic('selection');
    onChange(option);
  }

  return (
    <Row role="tablist" align="stretch" isWrapping style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          hitSlop={3}
          onPress={() => selectOption(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <AppText variant="label" color={option === value ? 'textInverse' : 'textSecondary'} isCentered>
            {getLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { padding: 3, borderRadius: RADII.field, backgroundColor: colors.surfaceMuted },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    minWidth: '25%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field - 3,
  },
  selected: { backgroundColor: colors.surfaceInverse },
}));
