import type { CallableName } from '@drehpunkt/domain';
import type { Page, Route } from '@playwright/test';
import { FIRESTORE_URL, getFunctionsUrl, LOOPBACK_HOST } from '../../dev/addresses';

const FUNCTIONS_URL = getFunctionsUrl(LOOPBACK_HOST);
const INTERNAL_ERROR = { status: 'INTERNAL', message: 'Injected by a test', details: { code: 'internal' } };

export const FIRESTORE_URL_GLOB = `${FIRESTORE_URL}/**`;

/** Leaves every further Firestore request of the page without a response. */
export async function holdFirestoreRequests(page: Page) {
  await page.route(FIRESTORE_URL_GLOB, () => {});
}

/** Leaves every further call of the function, or of any function, without a response. */
export async function holdFunctionCalls(page: Page, functionName = '') {
  await page.route(`${FUNCTIONS_URL}/${functionName}*`, () => {});
}

/** The call never reaches the server. Returns a function that answers it with an internal error. */
export async function holdNextCall(page: Page, functionName: CallableName) {
  let resolveRoute: (route: Route) => void;
  const heldRoute = new Promise<Route>((resolve) => (resolveRoute = resolve));
  await page.route(`${FUNCTIONS_URL}/${functionName}`, resolveRoute, { times: 1 });
  return async () => (await heldRoute).fulfill({ status: 500, json: { error: INTERNAL_ERROR } });
}

export async function abortNextUpload(page: Page) {
  await page.route(`${FUNCTIONS_URL}/uploadPhoto*`, (route) => route.abort(), { times: 1 });
}

/** Skips past the app's request timeout of 15 s. The page needs `page.clock.install()` before it loads. */
export function expireHeldRequests(page: Page) {
  return page.clock.fastForward('00:16');
}
