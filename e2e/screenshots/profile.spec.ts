import { ACHIEVEMENTS, DAY_MS } from '@drehpunkt/domain';
import { createVisitFixture } from '@drehpunkt/domain/test/fixtures';
import { DEMO_USERS } from '../../dev/seed/demoUsers';
import { createTestUser, createUniqueId, db } from '../support/backend';
import { createOutlyingShop } from '../support/outlyingShop';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';
import { createPhotoFile } from '../support/visitForm';

captureAllVariants('profile', async ({ page, t, ...app }) => {
  await app.launchApp({ userId: DEMO_USERS.deniz.id, path: '/profile' });
  await app.saveScreenshot('profile-top', 'profile.chart.title');

  await page.getByRole('button', { name: t('profile.links.contributions') }).scrollIntoViewIfNeeded();
  await app.saveScreenshot('profile-bottom');

  await app.pressButtons('profile.links.history');
  await app.saveScreenshot('profile-history', 'profile.history.title');
  await app.pressButtons('common.actions.back');

  await page.getByRole('button', { name: DEMO_USERS.deniz.handle }).click();
  await app.saveScreenshot('profile-edit', 'profile.edit.handleHint');
  await app.pressButtons('common.actions.back');

  const achievementsHeader = page.getByRole('heading', { name: t('achievements.title') }).locator('..');
  await achievementsHeader.getByRole('button').click();
  await app.saveScreenshot('achievements-grid');

  await page
    .getByRole('button', { name: t('achievements.titles.visits-250') })
    .last()
    .click();
  await app.saveScreenshot('achievements-locked');
  await app.closeSheet();

  await app.pressButtons('achievements.titles.first-visit');
  await app.saveScreenshot('achievements-earned');
});

captureDefaultVariant('profile of a new user', async ({ page, t, ...app }) => {
  const user = await createTestUser();
  await app.launchApp({ userId: user.id, path: '/profile' });
  await app.saveScreenshot('profile-empty', 'profile.empty.title');

  await page
    .getByRole('button', { name: t('achievements.fraction', { value: 0, total: ACHIEVEMENTS.length }) })
    .click();
  await app.saveScreenshot('achievements-empty', 'achievements.locked');

  await app.pressButtons('common.actions.back', 'profile.links.history');
  await app.saveScreenshot('profile-history-empty', 'profile.history.title');
  await app.pressButtons('common.actions.back');

  await page.getByRole('button', { name: user.handle }).click();
  await app.pressButtons('profile.edit.choosePhoto');
  await app.chooseLibraryPhotos(await createPhotoFile('doner', 600, 600));
  await app.fillField('auth.account.displayName', '');
  await app.pressButtons('common.actions.save');
  await app.saveScreenshot('profile-edit-invalid', 'errors.required');

  await app.fillField('auth.account.displayName', 'A display name that needs more than two lines');
  await app.captureSubmission('profile-edit', 'updateProfile', () => app.pressButtons('common.actions.save'));

  await app.pressButtons('common.actions.save');
  await app.saveScreenshot('profile-edit-saved', 'profile.edit.saved');
});

captureDefaultVariant('profile with queued visits', async ({ page, ...app }) => {
  const { id: userId } = await createTestUser({ role: 'moderator', language: 'de' });
  await createOutlyingShop({ ownerId: userId });
  const hiddenVisit = createVisitFixture({
    id: createUniqueId('visit'),
    userId,
    visitedAtMs: Date.now() - DAY_MS,
    hidden: true,
    hiddenReason: 'Der Kommentar beleidigt das Personal.',
  });
  await db.doc(`visits/${hiddenVisit.id}`).set(hiddenVisit);
  await page.route('**/logVisit', (route) => route.abort());
  await app.launchApp({ userId, path: '/profile' });
  for (const failure of [null, { stage: 'visit', code: 'shop-not-found' }]) {
    const fields = createVisitFixture({ id: createUniqueId('visit'), userId, priceCents: 750 });
    const row = JSON.stringify({ version: 1, visit: { ...fields, mayBeCommitted: false, failure } });
    await page.evaluate(([key, value]) => localStorage.setItem(key, value), [`visitQueue/${userId}/${fields.id}`, row]);
  }
  await page.reload();
  await app.saveScreenshot('profile-queued', 'profile.links.owner');

  await app.pressButtons('profile.links.history');
  await app.waitForText('profile.history.queued');
  await app.waitForText('profile.history.hidden');
  await page.context().setOffline(true);
  await app.saveScreenshot('profile-history-queued', 'profile.history.offline');

  await app.pressButtons('common.actions.back', 'settings.title', 'settings.signOut.action');
  await app.saveScreenshot('settings-sign-out');
});
