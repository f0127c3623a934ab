import type { ColorName } from '../../theme';

export type Tone = 'neutral' | 'accent' | 'success' | 'danger';

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  accent: { background: 'accentSubtle', foreground: 'accentText' },
  success: { background: 'successSubtle', foreground: 'success' },
  danger: { background: 'dangerSubtle', foreground: 'danger' },
};
