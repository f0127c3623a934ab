import type { Language } from '@drehpunkt/domain';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { I18nManager, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from './tokens';
import { createTypography, type TextVariant } from './typography';

export interface Theme {
  colorScheme: ColorScheme;
  language: Language;
  isRtl: boolean;
  colors: Colors;
  typography: Record<TextVariant, TextStyle>;
  /** A soft shadow in the light scheme and a border in the dark one. `floating` is for controls over the map. */
  elevation: Record<'card' | 'floating', ViewStyle>;
}

function createTheme(colorScheme: ColorScheme, language: Language): Theme {
  const colors = COLORS[colorScheme];
  const border = { borderWidth: 1, borderColor: colors.border };
  const elevation =
    colorScheme === 'dark'
      ? { card: border, floating: border }
      : {
          card: { boxShadow: '0 2px 10px rgba(23, 20, 15, 0.07)' },
          floating: { boxShadow: '0 4px 14px rgba(23, 20, 15, 0.16)' },
        };
  return { colorScheme, language, isRtl: I18nManager.isRTL, colors, typography: createTypography(language), elevation };
}

const ThemeContext = createContext(createTheme('light', 'en'));

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  language: Language;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, language, children }: ThemeProviderProps): ReactNode {
  const theme = useMemo(() => createTheme(colorScheme, language), [colorScheme, language]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
