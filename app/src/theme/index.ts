export * from './ThemeProvider';
export * from './tokens';
export { LATIN_TYPOGRAPHY, type TextVariant } from './typography';
