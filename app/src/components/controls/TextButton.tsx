import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SIZES, type ColorName } from '../../theme';
import { AppText } from '../display/AppText';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface TextButtonProps extends Action {
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({ label, onPress, color = 'accentText', style }: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={[styles.button, style]}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, flexShrink: 1, justifyContent: 'center' },
});
