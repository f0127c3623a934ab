import { DAY_MS } from '@drehpunkt/domain';
import { createVisitFixture } from '@drehpunkt/domain/test/fixtures';
import type { Page } from '@playwright/test';
import { DEMO_USERS } from '../../dev/seed/demoUsers';
import { createTestShop, createTestUser, createUniqueId, db } from '../support/backend';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last();
}

function waitForPhoto(page: Page) {
  return page
    .locator('img[src*="getPhoto"]')
    .first()
    .evaluate((image: HTMLImageElement) => image.decode());
}

captureAllVariants('profile', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ userId: DEMO_USERS.deniz.id, path: '/profile' });
  await page.getByText(t('profile.chart.title')).waitFor();
  await saveScreenshot('profile-top');

  await getButton(page, t('profile.links.contributions')).scrollIntoViewIfNeeded();
  await saveScreenshot('profile-bottom');

  await getButton(page, t('profile.links.history')).click();
  await page
    .getByRole('heading', { name: /20\d\d/ })
    .first()
    .waitFor();
  await waitForPhoto(page);
  await saveScreenshot('profile-history');
  await getButton(page, t('common.actions.back')).click();

  await getButton(page, DEMO_USERS.deniz.handle).click();
  await saveScreenshot('profile-edit');
  await getButton(page, t('common.actions.back')).click();

  await page
    .getByRole('heading', { name: t('achievements.title') })
    .locator('..')
    .getByRole('button')
    .click();
  await saveScreenshot('achievements-grid');

  await getButton(page, t('achievements.titles.visits-250')).click();
  await saveScreenshot('achievements-locked');
  await getButton(page, t('common.actions.done')).click();

  await getButton(page, t('achievements.titles.first-visit')).click();
  await page
    .getByRole('dialog')
    .getByText(/20\d\d/)
    .waitFor();
  await saveScreenshot('achievements-earned');
});

captureDefaultVariant('profile of a new user', async ({ page, t, launchApp, saveScreenshot }) => {
  const user = await createTestUser();
  await launchApp({ userId: user.id, path: '/profile' });
  await page.getByText(t('profile.empty.title')).waitFor();
  await saveScreenshot('profile-empty');

  await page.context().setOffline(true);
  await getButton(page, t('profile.links.history')).click();
  await saveScreenshot('profile-history-error');

  await page.context().setOffline(false);
  await page.getByRole('heading', { name: t('profile.empty.title') }).waitFor();
  await saveScreenshot('profile-history-empty');
  const avatar = await page.screenshot({ clip: { x: 111, y: 218, width: 168, height: 168 } });
  await getButton(page, t('common.actions.back')).click();

  await getButton(page, user.handle).click();
  await getButton(page, t('profile.edit.choosePhoto')).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, t('photos.library')).click(),
  ]);
  await fileChooser.setFiles({ name: 'avatar.png', mimeType: 'image/png', buffer: avatar });
  await page.getByLabel(t('auth.account.displayName')).fill('');
  await getButton(page, t('common.actions.save')).click();
  await saveScreenshot('profile-edit-invalid');

  await page.getByLabel(t('auth.account.displayName')).fill('A display name that needs more than two lines');
  await getButton(page, t('common.actions.save')).click();
  await page.getByText(t('profile.edit.saved')).waitFor();
  await waitForPhoto(page);
  await saveScreenshot('profile-edit-saved');
});

captureDefaultVariant('profile with unsent visits', async ({ page, t, launchApp, saveScreenshot }) => {
  const { id: userId } = await createTestUser({ role: 'moderator', language: 'de' });
  await createTestShop({ ownerId: userId });
  const hiddenVisit = createVisitFixture({
    id: createUniqueId('visit'),
    userId,
    visitedAtMs: Date.now() - DAY_MS,
    hidden: true,
    hiddenReason: 'Der Kommentar beleidigt das Personal.',
  });
  await db.doc(`visits/${hiddenVisit.id}`).set(hiddenVisit);
  await page.route('**/logVisit', (route) => route.abort());
  await launchApp({ userId, path: '/profile' });
  for (const failure of [null, { stage: 'visit', code: 'shop-not-found' }]) {
    const fields = createVisitFixture({ id: createUniqueId('visit'), userId, priceCents: 750 });
    const row = JSON.stringify({ version: 1, visit: { ...fields, mayBeCommitted: false, failure } });
    await page.evaluate(([key, value]) => localStorage.setItem(key, value), [`visitQueue/${userId}/${fields.id}`, row]);
  }
  await page.reload();
  await page.getByText(t('profile.links.owner')).waitFor();
  await saveScreenshot('profile-queued');

  await getButton(page, t('profile.links.history')).click();
  await page.getByRole('heading', { name: /20\d\d/ }).waitFor();
  await page.context().setOffline(true);
  await saveScreenshot('profile-history-offline');

  await getButton(page, t('common.actions.back')).click();
  await getButton(page, t('settings.title')).click();
  await getButton(page, t('settings.signOut.action')).click();
  await saveScreenshot('settings-sign-out');
});

captureDefaultVariant('profile without a server', async ({ page, t, launchApp, saveScreenshot }) => {
  const user = await createTestUser({ language: 'de' });
  await launchApp({ userId: user.id, path: '/profile' });
  await page.route('**/google.firestore.v1.Firestore/**', () => {});
  await page.reload();
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await saveScreenshot('profile-loading');

  await page.context().setOffline(true);
  await saveScreenshot('profile-offline');
});
