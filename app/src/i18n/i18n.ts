// Hermes has no Intl.PluralRules; the polyfill installs itself only where it is missing.
import 'intl-pluralrules';
import { isLanguage, LOCALES } from '@drehpunkt/domain';
import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { RESOURCES, type Translation } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/** A Unicode noncharacter, which valid text never contains. */
const BRACE_PLACEHOLDER = '\uFDD0';

const numberFormats: Record<string, Intl.NumberFormat> = {};

/** Formats every interpolated number for the locale, so that `{{count}}` reads 12.000 in German. */
const numberFormatter: FormatterModule = {
  type: 'formatter',
  init: () => {},
  add: () => {},
  addCached: () => {},
  format(value, _format, language) {
    if (typeof value !== 'number' || !isLanguage(language)) return value;
    numberFormats[language] ??= new Intl.NumberFormat(LOCALES[language]);
    return numberFormats[language].format(value);
  },
};

export const i18n = createInstance();

// i18next replaces the first match of each placeholder, even inside a value that it inserted before.
// Masking the braces of values during interpolation keeps user text such as "{{count}}" as typed.
void i18n
  .use(initReactI18next)
  .use(numberFormatter)
  .use({
    type: 'postProcessor',
    name: 'restoreBraces',
    process: (text: string) => text.replaceAll(BRACE_PLACEHOLDER, '{'),
  })
  .init({
    resources: RESOURCES,
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    interpolation: {
      alwaysFormat: true,
      escapeValue: true,
      escape: (value) => String(value).replaceAll('{', BRACE_PLACEHOLDER),
    },
    postProcess: 'restoreBraces',
  });
