import { i18n } from '@drehpunkt/app/src/i18n/i18n';
import type { CallableName, Language } from '@drehpunkt/domain';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { expect, openApp, test, type AppOptions } from './app';
import { createAppDriver } from './appDriver';
import { holdNextCall } from './requests';

const PHONE_VIEWPORT = { width: 390, height: 844 };
/** Longer than the app's transitions and its search debounce. */
const TRANSITION_DELAY_MS = 500;
const IDLE_POLLING = { intervals: [100], timeout: 30_000 };

const VARIANTS = [
  { name: 'de-light', language: 'de', colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { name: 'en-dark', language: 'en', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { name: 'ar-light', language: 'ar', colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { name: 'hi-light', language: 'hi', colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { name: 'fr-320', language: 'fr', colorScheme: 'light', viewport: { width: 320, height: 640 } },
] as const;

type Variant = (typeof VARIANTS)[number];

export interface Scenario extends ReturnType<typeof createAppDriver> {
  page: Page;
  language: Language;
  /** The app's translations in the variant's language, for locators. */
  t: TFunction;
  launchApp(options?: AppOptions): Promise<void>;
  /** Writes `.local/screenshots/NAME.VARIANT.png` once the text of `expectedKey` is visible and nothing is loading. */
  saveScreenshot(name: string, expectedKey?: string): Promise<void>;
  /** For a page with a held request. Waits for the text of `expectedKey`, or else for a skeleton or a spinner. */
  savePendingScreenshot(name: string, expectedKey?: string): Promise<void>;
  /** Saves `NAME-submitting`, `NAME-failed` and `NAME-offline`. No call of `submitForm` reaches the server. */
  captureSubmission(name: string, functionName: CallableName, submitForm: () => Promise<void>): Promise<void>;
}

/** Runs in the page. Skips elements outside the viewport, because images and further list pages load lazily. */
function listLoadingElements() {
  const loadingImages = [...document.images].filter((image) => !image.complete);
  return [...document.querySelectorAll('[data-request-pending], [aria-busy=true]'), ...loadingImages]
    .filter((element) => {
      const { top, bottom, left, right } = element.getBoundingClientRect();
      return bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
    })
    .map((element) => element.outerHTML.slice(0, 200));
}

/** Checks before and after the delay, because a response or a transition can start another request. */
export function waitUntilIdle(page: Page) {
  return expect(async () => {
    expect(await page.evaluate(listLoadingElements)).toEqual([]);
    await page.waitForTimeout(TRANSITION_DELAY_MS);
    expect(await page.evaluate(listLoadingElements)).toEqual([]);
  }).toPass(IDLE_POLLING);
}

function createScenario(page: Page, { name: variantName, language, colorScheme }: Variant): Scenario {
  const t = i18n.getFixedT(language);
  const driver = createAppDriver(page, t);

  async function writeScreenshot(name: string) {
    await page.screenshot({ path: `.local/screenshots/${name}.${variantName}.png` });
  }

  async function saveScreenshot(name: string, expectedKey?: string) {
    if (expectedKey) await driver.waitForText(expectedKey);
    await waitUntilIdle(page);
    await writeScreenshot(name);
  }

  async function savePendingScreenshot(name: string, expectedKey?: string) {
    if (expectedKey) await driver.waitForText(expectedKey);
    else await page.locator('[aria-busy=true]:visible').first().waitFor();
    await page.waitForTimeout(TRANSITION_DELAY_MS);
    await writeScreenshot(name);
  }

  return {
    ...driver,
    page,
    language,
    t,
    launchApp: (options) => openApp(page, { ...options, language, colorScheme }),
    saveScreenshot,
    savePendingScreenshot,
    async captureSubmission(name, functionName, submitForm) {
      const failCall = await holdNextCall(page, functionName);
      await submitForm();
      await savePendingScreenshot(`${name}-submitting`);
      await failCall();
      await saveScreenshot(`${name}-failed`, 'errors.internal');

      await page.context().setOffline(true);
      await submitForm();
      await saveScreenshot(`${name}-offline`, 'errors.offline');
      await page.context().setOffline(false);
      // Reconnecting restarts the snapshot listeners, which must be running before the scenario's next write.
      await waitUntilIdle(page);
    },
  };
}

function defineScenario(title: string, variant: Variant, runScenario: (scenario: Scenario) => Promise<void>) {
  test(`${title} @${variant.name}`, async ({ page }) => {
    await page.setViewportSize(variant.viewport);
    await runScenario(createScenario(page, variant));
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
