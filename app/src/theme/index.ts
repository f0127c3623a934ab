export * from './ThemeProvider';
export * from './tokens';
export type { TextVariant } from './typography';
