import { isRtlLanguage, type Language } from '@drehpunkt/domain';
import type { TextStyle } from 'react-native';
import type { FontName } from './fonts';

interface ScriptStyle {
  regular: FontName;
  semibold: FontName;
  bold: FontName;
  lineHeightFactor: number;
  /** Letter spacing breaks the joins of Arabic and Devanagari. */
  hasLetterSpacing: boolean;
}

const LATIN: ScriptStyle = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  lineHeightFactor: 1,
  hasLetterSpacing: true,
};

const NON_LATIN_SCRIPTS: Partial<Record<Language, ScriptStyle>> = {
  ar: {
    regular: 'IBMPlexSansArabic_400Regular',
    semibold: 'IBMPlexSansArabic_600SemiBold',
    bold: 'IBMPlexSansArabic_700Bold',
    lineHeightFactor: 1.2,
    hasLetterSpacing: false,
  },
  hi: {
    regular: 'IBMPlexSansDevanagari_400Regular',
    semibold: 'IBMPlexSansDevanagari_600SemiBold',
    bold: 'IBMPlexSansDevanagari_700Bold',
    lineHeightFactor: 1.2,
    hasLetterSpacing: false,
  },
};

type ProseVariant =
  'display' | 'title' | 'heading' | 'body' | 'bodyStrong' | 'label' | 'caption' | 'captionStrong' | 'overline' | 'tab';
/** Monospaced, for prices, times and counts. */
type FigureVariant = 'figureDisplay' | 'figureLarge' | 'figure' | 'figureSmall';
export type TextVariant = ProseVariant | FigureVariant;

export function createTypography(language: Language): Record<TextVariant, TextStyle> {
  const script = NON_LATIN_SCRIPTS[language] ?? LATIN;
  // A fixed base direction keeps a Latin shop name aligned to the start of an Arabic layout.
  const writingDirection = isRtlLanguage(language) ? 'rtl' : 'ltr';

  function createProseStyle(fontFamily: FontName, fontSize: number, lineHeight: number, letterSpacing = 0): TextStyle {
    return {
      fontFamily,
      fontSize,
      writingDirection,
      lineHeight: Math.round(lineHeight * script.lineHeightFactor),
      letterSpacing: script.hasLetterSpacing ? letterSpacing : 0,
    };
  }

  function createFigureStyle(fontSize: number, lineHeight: number): TextStyle {
    return { fontFamily: 'IBMPlexMono_500Medium', fontSize, lineHeight, writingDirection };
  }

  return {
    display: createProseStyle(script.bold, 40, 48, -1),
    title: createProseStyle(script.bold, 28, 34, -0.5),
    heading: createProseStyle(script.bold, 20, 26, -0.2),
    body: createProseStyle(script.regular, 16, 24),
    bodyStrong: createProseStyle(script.semibold, 16, 24),
    label: createProseStyle(script.semibold, 14, 20),
    caption: createProseStyle(script.regular, 13, 19),
    captionStrong: createProseStyle(script.semibold, 13, 19),
    overline: createProseStyle(script.semibold, script.hasLetterSpacing ? 11 : 13, 16, 1.3),
    tab: createProseStyle(script.semibold, 11, 14),
    figureDisplay: createFigureStyle(40, 48),
    figureLarge: createFigureStyle(22, 28),
    figure: createFigureStyle(17, 24),
    figureSmall: createFigureStyle(13, 19),
  };
}

export const LATIN_TYPOGRAPHY = createTypography('en');
