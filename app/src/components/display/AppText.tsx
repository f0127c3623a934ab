import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme, type ColorName, type TextVariant } from '../../theme';

/** At 200% these variants would break single words on a 320 pt screen. */
const LARGE_VARIANTS: TextVariant[] = ['display', 'title', 'figureDisplay', 'figureLarge'];

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { typography, colors, language } = useTheme();
  // `textTransform` uses the device's locale, which would capitalize a Turkish `i` wrongly.
  const content =
    variant === 'overline' && typeof children === 'string' ? children.toLocaleUpperCase(language) : children;

  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : 2}
      {...textProps}
      style={[styles.text, typography[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    >
      {content}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
