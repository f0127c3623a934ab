import { randomUUID } from 'node:crypto';
import { callFunctionAs, createTestUser, db } from '../support/backend';
import { createOwnedShop } from '../support/ownedShop';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

const MODERATOR_ID = 'demo-moderator';

/** Each action takes translation keys. */
function createDriver({ page, t, saveScreenshot }) {
  return {
    async pressButtons(...keys: string[]) {
      for (const key of keys) {
        const name = t(key);
        await page.getByRole('button', { name }).or(page.getByRole('radio', { name })).first().click();
      }
    },
    async captureState(name: string, expectedKey: string) {
      await page.getByText(t(expectedKey)).filter({ visible: true }).first().waitFor();
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
      await saveScreenshot(`admin-${name}`);
    },
    async closeSheet() {
      await page.getByRole('dialog').click({ position: { x: 8, y: 8 } });
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
  };
}

/** Hides a new review and suspends its author. */
async function createLogEntries() {
  const [{ shop }, author] = await Promise.all([createOwnedShop(), createTestUser()]);
  const visit = { id: randomUUID(), shopId: shop.id, menuItemId: 'doner-veal', stars: 1, visitedAtMs: Date.now() };
  await callFunctionAs(author.id, 'logVisit', { ...visit, comment: 'Kommt lieber zu uns, zwei Straßen weiter!' });
  const target = { kind: 'review', visitId: visit.id };
  await callFunctionAs(MODERATOR_ID, 'moderateContent', { target, action: 'suspend', reason: 'Wiederholte Werbung' });
  await callFunctionAs(MODERATOR_ID, 'moderateContent', { target, action: 'hide', reason: 'Spam oder Werbung' });
}

captureAllVariants('admin screens', async (scenario) => {
  const { pressButtons, captureState, closeSheet } = createDriver(scenario);
  await Promise.all([createLogEntries(), scenario.launchApp({ userId: MODERATOR_ID, path: '/admin' })]);
  await captureState('claim', 'owner.claim.phoneNote');
  await pressButtons('admin.kinds.shop');
  await captureState('shop', 'admin.queue.duplicateTitle');
  await pressButtons('admin.kinds.menuItem');
  await captureState('dish', 'contributions.menuItem.listed');
  await pressButtons('admin.kinds.report');
  await captureState('review', 'admin.actions.suspend');
  await pressButtons('admin.actions.hide');
  await captureState('sheet-hide', 'admin.effects.hide');
  await closeSheet();
  await pressButtons('common.actions.more', 'shop.actions.moderate');
  await captureState('moderate-shop', 'admin.shop.priceReports');
  await pressButtons('common.actions.back', 'contributions.issues.hours');
  await captureState('correction', 'admin.queue.current');
  await pressButtons('admin.log.open');
  await captureState('log', 'admin.actions.restore');
});

captureDefaultVariant('admin states', async (scenario) => {
  const { page } = scenario;
  const { pressButtons, captureState, closeSheet } = createDriver(scenario);
  const { shop, owner } = await createOwnedShop();
  const target = { kind: 'shop', shopId: shop.id };
  const correction = { kind: 'position', lat: shop.lat, lng: shop.lng + 0.0006 };
  const report = { id: randomUUID(), target, issue: 'position', text: 'Der Eingang liegt um die Ecke.' };
  await callFunctionAs(owner.id, 'reportIssue', report);
  // The test process cannot load the boundaries, with which reportIssue checks a position.
  await db.doc(`issueReports/${report.id}`).update({ correction });
  await scenario.launchApp({ userId: MODERATOR_ID, path: '/admin' });

  await pressButtons('owner.claim.proof');
  await captureState('state-proof', 'common.actions.done');
  await closeSheet();
  await pressButtons('admin.actions.approve');
  await captureState('state-approve', 'admin.approvals.claim');
  await closeSheet();
  await pressButtons('admin.kinds.report', 'contributions.issues.spam');
  await captureState('state-photo', 'admin.actions.suspend');
  await pressButtons('contributions.issues.position');
  await captureState('state-position', 'admin.queue.current');

  await db.doc(`issueReports/${report.id}`).delete();
  await callFunctionAs(MODERATOR_ID, 'revokeOwnership', { shopId: shop.id, ownerId: owner.id, reason: 'Verkauft' });
  await pressButtons('common.actions.more');
  await captureState('state-menu', 'shop.actions.moderate');
  await pressButtons('shop.actions.moderate', 'admin.actions.hide');
  const confirmButton = page.getByRole('dialog').getByRole('button', { name: scenario.t('admin.actions.hide') });
  await confirmButton.click();
  await captureState('state-reason-missing', 'errors.required');
  await page.getByRole('textbox').fill('Dauerhaft geschlossen');
  await confirmButton.click();
  await captureState('state-hidden-shop', 'admin.shop.hidden');
  await pressButtons('common.actions.back');

  await page.route('**/listModerationLog', (route) =>
    route.fulfill({ json: { result: { items: [], nextCursor: null } } }),
  );
  await pressButtons('admin.log.open');
  await captureState('state-empty-log', 'admin.log.emptyTitle');
  await pressButtons('admin.log.openQueue');
  await page.context().setOffline(true);
  await captureState('state-offline', 'common.offline.title');
  await pressButtons('admin.kinds.menuItem');
  await captureState('state-error', 'common.offline.message');
});

captureDefaultVariant('admin queue for a guest', async (scenario) => {
  await scenario.launchApp({ path: '/admin' });
  await createDriver(scenario).captureState('access-guest', 'admin.access.guest');
});

captureDefaultVariant('admin queue and notices for a user', async (scenario) => {
  const { pressButtons, captureState } = createDriver(scenario);
  const { shop, owner } = await createOwnedShop();
  await scenario.launchApp({ userId: owner.id, route: { name: 'AdminQueue' } });
  await captureState('access-user', 'admin.access.user');

  const target = { kind: 'shop', shopId: shop.id };
  await callFunctionAs(MODERATOR_ID, 'moderateContent', { target, action: 'hide', reason: 'Dauerhaft geschlossen' });
  await callFunctionAs(MODERATOR_ID, 'moderateContent', { target, action: 'suspend', reason: 'Wiederholte Werbung' });
  await pressButtons('common.actions.back');
  await captureState('access-notices', 'admin.notices.suspended');
});
