import type { Language } from '@drehpunkt/domain';
import { Children, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { LATIN_TYPOGRAPHY, MAX_FONT_SCALES, useTheme, type ColorName, type TextVariant } from '../../theme';

const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: MAX_FONT_SCALES.title,
  title: MAX_FONT_SCALES.title,
  figureDisplay: MAX_FONT_SCALES.title,
  figureLarge: MAX_FONT_SCALES.title,
  heading: MAX_FONT_SCALES.heading,
};

const RIGHT_TO_LEFT_MARK = '\u200F';
const LATIN_EXTENDED_PATTERN = /([\u0100-\u017F]+)/;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Sets letters such as ş, ğ and İ in the Latin font. `split` puts each run of them at an odd index. */
function applyLatinFont(text: string, variant: TextVariant): ReactNode[] {
  const { fontFamily } = LATIN_TYPOGRAPHY[variant];
  return text.split(LATIN_EXTENDED_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={{ fontFamily }}>
        {part}
      </Text>
    ),
  );
}

function formatContent(text: string, variant: TextVariant, language: Language): ReactNode {
  // `textTransform` uses the device's locale, which would capitalize a Turkish `i` wrongly.
  const casedText = variant === 'overline' ? text.toLocaleUpperCase(language) : text;
  // The Devanagari font lacks the Turkish letters of many shop names, and misplaces the marks when it composes them.
  return language === 'hi' ? applyLatinFont(casedText, variant) : casedText;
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
  const content = typeof children === 'string' ? formatContent(children, variant, language) : children;
  const textStyle = [styles.text, typography[variant], { color: colors[color] }, isCentered && styles.centered, style];
  // Android ignores `writingDirection` and takes the direction from the first letter, which can be that of a Latin name.
  const needsDirectionMark =
    Platform.OS === 'android' && isRtl && StyleSheet.flatten<TextStyle>(textStyle).writingDirection === 'rtl';

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALES.body}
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
