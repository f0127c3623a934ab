import type { Page } from '@playwright/test';
import { expect, openApp, test } from '../support/app';
import { createTestShop, createTestUser, db } from '../support/backend';
import { createPhotoFile, createVisitFormDriver } from '../support/visitForm';
import { logVisitAs } from '../support/visits';

async function openStoredVisit(page: Page) {
  const [user, shop] = await Promise.all([createTestUser(), createTestShop()]);
  const visitId = await logVisitAs(user.id, shop.id);
  await openApp(page, { userId: user.id, route: { name: 'EditVisit', params: { visitId } } });
  return { visitReference: db.doc(`visits/${visitId}`), form: createVisitFormDriver(page) };
}

test('an edit changes the stars and adds a photo', async ({ page }) => {
  const { visitReference, form } = await openStoredVisit(page);

  await form.rateVealDoner(2);
  await form.addPhotos(await createPhotoFile('doner'));
  await form.saveVisit();

  await expect
    .poll(async () => (await visitReference.get()).data())
    .toMatchObject({ stars: 2, photos: [{ width: 800 }] });
});

test('deleting the only visit empties the profile', async ({ page }) => {
  const { form } = await openStoredVisit(page);

  await form.pressButton('Delete visit');
  await form.pressButton('Delete');

  await expect(page.getByRole('heading', { name: 'No visits yet' })).toBeVisible();
});
