import { Children, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme, type ColorName, type TextVariant } from '../../theme';

/** At 200% these variants would break single words on a 320 pt screen. */
const LARGE_VARIANTS: TextVariant[] = ['display', 'title', 'figureDisplay', 'figureLarge'];

const RIGHT_TO_LEFT_MARK = '\u200F';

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
  const { typography, colors, language, isRtl } = useTheme();
  // `textTransform` uses the device's locale, which would capitalize a Turkish `i` wrongly.
  const content =
    variant === 'overline' && typeof children === 'string' ? children.toLocaleUpperCase(language) : children;
  const textStyle = [styles.text, typography[variant], { color: colors[color] }, isCentered && styles.centered, style];
  // Android ignores `writingDirection` and takes the direction from the first letter, which can be that of a Latin name.
  const needsDirectionMark =
    Platform.OS === 'android' && isRtl && StyleSheet.flatten<TextStyle>(textStyle).writingDirection === 'rtl';

  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : 2}
      // Unlike View, Text does not implement `aria-live`.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      style={textStyle}
    >
      {needsDirectionMark ? [RIGHT_TO_LEFT_MARK, ...Children.toArray(content)] : content}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
