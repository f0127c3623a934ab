import { i18n } from '@drehpunkt/app/src/i18n/i18n';
import type { Language } from '@drehpunkt/domain';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { openApp, test, type AppOptions } from './app';

const PHONE = { width: 390, height: 844 };
const SETTLE_DELAY_MS = 500;

const VARIANTS = [
  { name: 'de-light', language: 'de', colorScheme: 'light', viewport: PHONE },
  { name: 'en-dark', language: 'en', colorScheme: 'dark', viewport: PHONE },
  { name: 'ar-light', language: 'ar', colorScheme: 'light', viewport: PHONE },
  { name: 'hi-light', language: 'hi', colorScheme: 'light', viewport: PHONE },
  { name: 'fr-320', language: 'fr', colorScheme: 'light', viewport: { width: 320, height: 640 } },
] as const;

interface Scenario {
  page: Page;
  language: Language;
  /** The app's translations in the variant's language, for locators. */
  t: TFunction;
  launchApp(options?: AppOptions): Promise<void>;
  /** Writes `.local/screenshots/NAME.VARIANT.png`. Wait for the expected content first. */
  saveScreenshot(name: string): Promise<void>;
}

function defineScenario(
  title: string,
  variant: (typeof VARIANTS)[number],
  runScenario: (scenario: Scenario) => Promise<void>,
) {
  const { language, colorScheme, viewport } = variant;

  test(`${title} @${variant.name}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await runScenario({
      page,
      language,
      t: i18n.getFixedT(language),
      launchApp: (options) => openApp(page, { ...options, language, colorScheme }),
      async saveScreenshot(name) {
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: `.local/screenshots/${name}.${variant.name}.png` });
      },
    });
  });
}

/** Runs the scenario in German light, English dark, Arabic, Hindi, and French at 320 pt. */
export function captureAllVariants(title: string, runScenario: (scenario: Scenario) => Promise<void>) {
  for (const variant of VARIANTS) defineScenario(title, variant, runScenario);
}

/** Runs the scenario in German light only, for secondary states. */
export function captureDefaultVariant(title: string, runScenario: (scenario: Scenario) => Promise<void>) {
  defineScenario(title, VARIANTS[0], runScenario);
}
