import type { Coordinates, Language } from '@drehpunkt/domain';
import { expect, test as baseTest, type Page } from '@playwright/test';
import { collectConsoleProblems } from './consoleCheck';

export { expect };

/** Kottbusser Tor; the featured demo shops lie around it. */
export const BERLIN_POSITION: Coordinates = { lat: 52.499, lng: 13.418 };

const PROFILE_TAB_ROUTE = { name: 'Tabs', state: { routes: [{ name: 'Profile' }] } };
const LISTENER_REMOVAL_DELAY_MS = 300;

export interface AppRoute {
  name: string;
  params?: object;
}

export interface AppOptions {
  /** Signs this user in without a code. */
  userId?: string;
  /** Overrides the account's language. A guest defaults to English. */
  language?: Language;
  colorScheme?: 'light' | 'dark';
  /** Grants the location permission. */
  position?: Coordinates;
  /** A deep link path, such as `/shops/ID` or `/watchlist`. */
  path?: string;
  /** A stack screen to open above the Profile tab, or several with the topmost last, for routes without a deep link. */
  route?: AppRoute | AppRoute[];
  isFreshInstall?: boolean;
  isCameraBlocked?: boolean;
}

/**
 * Makes the app remove its snapshot listeners. The emulator keeps those of a closed page and runs their queries again on
 * every write, which slows each later test.
 */
export async function moveAppToBackground(page: Page) {
  await page.context().setOffline(false);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.waitForTimeout(LISTENER_REMOVAL_DELAY_MS);
}

async function runWithConsoleCheck(page: Page, runTest: (page: Page) => Promise<void>) {
  const consoleProblems = collectConsoleProblems(page);
  await runTest(page);
  await moveAppToBackground(page);
  expect(consoleProblems).toEqual([]);
}

/** Fails a test whose pages throw or log an error or a warning. `secondPage` is another device. */
export const test = baseTest.extend<{ secondPage: Page }>({
  page: ({ page }, runTest) => runWithConsoleCheck(page, runTest),
  secondPage: async ({ browser }, runTest) => {
    const page = await browser.newPage();
    await runWithConsoleCheck(page, runTest).finally(() => page.close());
  },
});

/** Launches the app once per page. A later `page.reload()` is a restart with the stored state. */
export async function openApp(page: Page, options: AppOptions = {}) {
  const { userId, language = 'en', colorScheme = 'light', position, path = '/', route, isFreshInstall } = options;
  const settings = { language, onboardingStep: isFreshInstall ? 'language' : 'complete' };
  const navigationState = route && { routes: [PROFILE_TAB_ROUTE, route].flat() };
  const launchOptions = {
    userId,
    language: options.language,
    navigationState,
    isCameraBlocked: options.isCameraBlocked,
  };
  const storage = {
    ...(isFreshInstall && !options.language ? {} : { settings: JSON.stringify({ version: 1, state: settings }) }),
    'preview.direction': language === 'ar' ? 'rtl' : 'ltr',
    'preview.launchOptions': JSON.stringify(launchOptions),
  };
  await page.addInitScript((entries) => {
    if (location.hostname === 'localhost' && localStorage.length === 0) Object.assign(localStorage, entries);
  }, storage);

  if (position) {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude: position.lat, longitude: position.lng });
  }
  await page.emulateMedia({ colorScheme });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } });
  // Metro's sockets stay unconnected, so that a file saved during a test does not reload the app.
  await page.routeWebSocket(/\/(hot|message)/, () => {});

  await page.goto(path);
  await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible({ timeout: 90_000 });
}
