import type { ErrorCode } from '@drehpunkt/domain';
import * as ar from './locales/ar';
import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';
import * as hi from './locales/hi';
import * as tr from './locales/tr';

/** English defines the keys; a test checks the other languages against it. */
export type Translation = typeof en & { errors: Record<ErrorCode, string> };

/** Merges the `errors` section of every feature file, so that a code is translated without knowing its feature. */
function createResource(features: Record<string, object>): { translation: object } {
  const errorSections = Object.values(features).map((feature) => ('errors' in feature ? feature.errors : {}));
  return { translation: { ...features, errors: Object.assign({}, ...errorSections) } };
}

export const RESOURCES = {
  de: createResource(de),
  en: createResource(en),
  tr: createResource(tr),
  fr: createResource(fr),
  es: createResource(es),
  ar: createResource(ar),
  hi: createResource(hi),
};
