import type { Page } from '@playwright/test';

/** Messages that the app's code does not cause and a phone cannot print. */
const BROWSER_ONLY_MESSAGES = [
  // react-native-web, about a prop that React Navigation and @gorhom/bottom-sheet pass to their views.
  /props\.pointerEvents is deprecated/,
  // Chromium's software WebGL, under the preview map.
  /GPU stall due to ReadPixels/,
];

/** What Chromium and Firestore log when a test goes offline, aborts a request or has a function refuse a call. */
const FAILED_REQUEST_MESSAGES = [
  /^Failed to load resource: net::ERR_(INTERNET_DISCONNECTED|FAILED)/,
  /^Failed to load resource: the server responded .*\/europe-west3\/\w+$/,
  // Firestore's connectivity probe after a failed request. The resolver rule in playwright.config.ts blocks it.
  /^Failed to load resource: net::ERR_NAME_NOT_RESOLVED .*\/cleardot\.gif/,
  /@firebase\/firestore.*(transport errored|Could not reach)/s,
];

/** Returns an array that receives each uncaught error, console error and console warning of the page. */
export function collectConsoleProblems(page: Page) {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = `${message.text().slice(0, 1000)} ${message.location().url}`;
    const isExpected = [...BROWSER_ONLY_MESSAGES, ...FAILED_REQUEST_MESSAGES].some((pattern) => pattern.test(text));
    if (['error', 'warning'].includes(message.type()) && !isExpected) problems.push(text);
  });
  return problems;
}
