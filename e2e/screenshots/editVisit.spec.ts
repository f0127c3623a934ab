import { createTestUser, db } from '../support/backend';
import { createOutlyingShop } from '../support/outlyingShop';
import { holdFunctionCalls } from '../support/requests';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';
import { createPhotoFile, createVisitFormDriver } from '../support/visitForm';
import { logVisitAs } from '../support/visits';

captureAllVariants('edit visit', async ({ page, t, ...app }) => {
  const [{ id: userId }, shop] = await Promise.all([createTestUser(), createOutlyingShop()]);
  const visitId = await logVisitAs(userId, shop.id, { priceCents: 700, comment: 'Knuspriges Brot, viel Salat.' });
  await app.launchApp({ userId, route: { name: 'EditVisit', params: { visitId } } });
  await app.saveScreenshot('visit-edit', 'visit.form.submit');

  await app.pressButtons('visit.edit.delete');
  await app.saveScreenshot('visit-edit-delete', 'visit.edit.deleteMessage');
  await app.closeSheet();

  await holdFunctionCalls(page, 'uploadPhoto');
  await createVisitFormDriver(page, t).addPhotos(await createPhotoFile('doner'));
  await page.getByRole('progressbar').waitFor();
  await app.saveScreenshot('visit-edit-uploading');
});

captureDefaultVariant('refused visit edits', async (app) => {
  const [{ id: userId }, shop] = await Promise.all([createTestUser(), createOutlyingShop()]);
  const visitIds = [await logVisitAs(userId, shop.id), await logVisitAs(userId, shop.id)];
  await db.doc(`visits/${visitIds[1]}`).update({ hidden: true, hiddenReason: 'Der Kommentar enthält Werbung.' });
  await app.launchApp({ userId, route: visitIds.map((visitId) => ({ name: 'EditVisit', params: { visitId } })) });
  await app.saveScreenshot('visit-edit-hidden', 'visit.edit.hiddenTitle');

  await app.closeScreen();
  await app.fillField('visit.form.price', '7,50');
  await app.captureSubmission('visit-edit', 'updateVisit', () => app.pressButtons('visit.form.submit'));
});

captureDefaultVariant('deleting a visit', async (app) => {
  const [{ id: userId }, shop] = await Promise.all([createTestUser(), createOutlyingShop()]);
  const visitId = await logVisitAs(userId, shop.id);
  await app.launchApp({ userId, route: { name: 'EditVisit', params: { visitId } } });

  await app.captureSubmission('visit-delete', 'deleteVisit', () => app.pressAndConfirmDeletion('visit.edit.delete'));
});
