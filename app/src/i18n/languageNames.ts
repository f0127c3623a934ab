import type { Language } from '@drehpunkt/domain';

/** Each language in its own script. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  tr: 'Türkçe',
  fr: 'Français',
  es: 'Español',
  ar: 'العربية',
  hi: 'हिन्दी',
};
