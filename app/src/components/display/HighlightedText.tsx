import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, SPACING } from '../../theme';
import { AppText, type AppTextProps } from './AppText';

/** The square amber block, reserved for onboarding and achievements. */
export function HighlightedText(textProps: AppTextProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <AppText variant="display" color="textOnAccent" {...textProps} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  block: { maxWidth: '100%', backgroundColor: colors.accent, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
}));
