import { randomUUID } from 'node:crypto';
import { DEMO_USERS } from '../../dev/seed/demoUsers';
import { callFunctionAs, createTestUser, db } from '../support/backend';
import { createOutlyingShop } from '../support/outlyingShop';
import { createOwnedShop } from '../support/ownedShop';
import { FIRESTORE_URL_GLOB, holdNextCall } from '../support/requests';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';
import { logVisitAs } from '../support/visits';

const MODERATOR_ID = DEMO_USERS.moderator.id;

async function hideContentAndSuspendAuthor(target: object, reason: string) {
  await callFunctionAs(MODERATOR_ID, 'moderateContent', { target, action: 'hide', reason });
  await callFunctionAs(MODERATOR_ID, 'moderateContent', { target, action: 'suspend', reason: 'Wiederholte Werbung' });
}

async function createLogEntries() {
  const [shop, author] = await Promise.all([createOutlyingShop(), createTestUser()]);
  const visitId = await logVisitAs(author.id, shop.id, {
    stars: 1,
    comment: 'Kommt lieber zu uns, zwei Straßen weiter!',
  });
  await hideContentAndSuspendAuthor({ kind: 'review', visitId }, 'Spam oder Werbung');
}

captureAllVariants('admin screens', async (app) => {
  await Promise.all([createLogEntries(), app.launchApp({ userId: MODERATOR_ID, path: '/admin' })]);
  await app.saveScreenshot('admin-claim', 'owner.claim.phoneNote');
  await app.selectRadio('admin.kinds.shop');
  await app.saveScreenshot('admin-shop', 'admin.queue.duplicateTitle');
  await app.selectRadio('admin.kinds.menuItem');
  await app.saveScreenshot('admin-dish', 'contributions.menuItem.listed');
  await app.selectRadio('admin.kinds.report');
  await app.saveScreenshot('admin-review', 'admin.actions.suspend');
  await app.pressButtons('admin.actions.hide');
  await app.saveScreenshot('admin-sheet-hide', 'admin.effects.hide');
  await app.closeSheet();
  await app.pressButtons('common.actions.more', 'shop.actions.moderate');
  await app.saveScreenshot('admin-moderate-shop', 'admin.shop.priceReports');
  await app.pressButtons('common.actions.back', 'contributions.issues.hours');
  await app.saveScreenshot('admin-correction', 'admin.queue.current');
  await app.pressButtons('admin.log.open');
  await app.saveScreenshot('admin-log', 'admin.actions.restore');
});

captureDefaultVariant('admin decisions', async ({ page, t, ...app }) => {
  const { shop, owner } = await createOwnedShop();
  const target = { kind: 'shop', shopId: shop.id };
  const correction = { kind: 'position', lat: shop.lat, lng: shop.lng + 0.0006 };
  const report = { id: randomUUID(), target, issue: 'position', text: 'Der Eingang liegt um die Ecke.' };
  await callFunctionAs(owner.id, 'reportIssue', report);
  // The test process cannot load the boundaries, with which reportIssue checks a position.
  await db.doc(`issueReports/${report.id}`).update({ correction });
  await app.launchApp({
    userId: MODERATOR_ID,
    route: [{ name: 'ModerateShop', params: { shopId: shop.id } }, { name: 'AdminQueue' }],
  });

  await app.pressButtons('owner.claim.proof');
  await app.saveScreenshot('admin-proof', 'common.actions.done');
  await app.closeSheet();
  await app.pressButtons('admin.actions.approve');
  await app.saveScreenshot('admin-sheet-approve', 'admin.approvals.claim');
  await app.closeSheet();
  await app.selectRadio('admin.kinds.report');
  await app.pressButtons('contributions.issues.spam');
  await app.saveScreenshot('admin-photo', 'admin.actions.suspend');
  await app.pressButtons('contributions.issues.position');
  await app.saveScreenshot('admin-position', 'admin.queue.current');
  await app.pressButtons('common.actions.more');
  await app.saveScreenshot('admin-menu', 'shop.actions.moderate');
  await app.closeSheet();
  await db.doc(`issueReports/${report.id}`).delete();

  await app.pressButtons('common.actions.back', 'admin.actions.hide');
  const confirmButton = page.getByRole('dialog').getByRole('button', { name: t('admin.actions.hide') });
  await confirmButton.click();
  await app.saveScreenshot('admin-reason-missing', 'errors.required');
  await app.fillField('admin.reason', 'Dauerhaft geschlossen');
  await app.captureSubmission('admin-reason', 'moderateContent', () => confirmButton.click());
  await confirmButton.click();
  await app.saveScreenshot('admin-hidden-shop', 'admin.shop.hidden');
});

captureDefaultVariant('empty admin queue and log', async ({ page, ...app }) => {
  // The shared database always has pending items, so the queries are redirected to a status that no document has.
  await page.route(FIRESTORE_URL_GLOB, (route, request) =>
    route.continue({ postData: request.postData()?.replaceAll('pending', 'unknown') }),
  );
  await page.route('**/listModerationLog', (route) =>
    route.fulfill({ json: { result: { items: [], nextCursor: null } } }),
  );
  await app.launchApp({ userId: MODERATOR_ID, route: { name: 'AdminQueue' } });
  await app.saveScreenshot('admin-queue-empty', 'admin.queue.emptyTitle');

  const failCall = await holdNextCall(page, 'listModerationLog');
  await app.pressButtons('admin.log.open');
  await failCall();
  await app.saveScreenshot('admin-log-server-error', 'common.loadFailed');

  await app.pressButtons('common.actions.retry');
  await app.saveScreenshot('admin-log-empty', 'admin.log.emptyTitle');
});

captureDefaultVariant('admin queue and notices for a user', async (app) => {
  const { shop, owner } = await createOwnedShop();
  await app.launchApp({ userId: owner.id, route: { name: 'AdminQueue' } });
  await app.saveScreenshot('admin-access-denied', 'admin.access.user');

  await hideContentAndSuspendAuthor({ kind: 'shop', shopId: shop.id }, 'Dauerhaft geschlossen');
  await app.pressButtons('common.actions.back');
  await app.saveScreenshot('profile-notices', 'admin.notices.suspended');
});
