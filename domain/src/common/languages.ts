export const LANGUAGES = ['de', 'en', 'tr', 'fr', 'es', 'ar', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** `Intl` locales. Arabic uses Latin digits, as the menus in the shops do. */
export const LOCALES: Record<Language, string> = {
  de: 'de-DE',
  en: 'en-GB',
  tr: 'tr-TR',
  fr: 'fr-FR',
  es: 'es-ES',
  // This locale has Latin digits by default. Hermes on iOS drops a `-u-nu-latn` extension.
  ar: 'ar-EH',
  hi: 'hi-IN',
};

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}

export function isRtlLanguage(language: Language): boolean {
  return language === 'ar';
}
