import { createTestUser, db } from '../support/backend';
import { createOutlyingShop } from '../support/outlyingShop';
import { captureAllVariants, captureDefaultVariant, type Scenario } from '../support/screenshots';
import { createPhotoFile } from '../support/visitForm';

async function openClaimForm(app: Scenario) {
  const { id: userId } = await createTestUser();
  const { id: shopId } = await createOutlyingShop();
  await app.launchApp({ userId, route: { name: 'ClaimShop', params: { shopId } } });
  return { userId, shopId };
}

captureAllVariants('claim form', async (app) => {
  await openClaimForm(app);
  await app.saveScreenshot('claim-form', 'owner.claim.intro');
});

captureDefaultVariant('claim decisions', async (app) => {
  const { page, t } = app;
  const { userId, shopId } = await openClaimForm(app);
  await app.pressButtons('owner.claim.addProof');
  await app.chooseLibraryPhotos(await createPhotoFile('plate'));
  await app.fillField('owner.claim.phoneNote', '030 23125 000, täglich ab 15 Uhr');
  await page.getByRole('button', { name: t('photos.removeLabel', { photo: t('owner.claim.proof') }) }).waitFor();
  await app.saveScreenshot('claim-filled');
  await app.captureSubmission('claim', 'claimShop', () => app.pressButtons('owner.claim.submit'));

  await app.pressButtons('owner.claim.submit');
  await app.saveScreenshot('claim-pending', 'owner.claim.pending.title');

  const [claim] = (await db.collection('claims').where('shopId', '==', shopId).get()).docs;
  await claim.ref.update({ status: 'rejected', reason: 'Auf dem Foto ist kein Nachweis zu erkennen.' });
  await app.saveScreenshot('claim-rejected', 'owner.claim.rejected');

  await db.doc(`shops/${shopId}`).update({ ownerId: userId });
  await claim.ref.update({ status: 'approved' });
  await app.saveScreenshot('claim-approved', 'owner.claim.approved.title');
});

captureDefaultVariant('shop of another owner', async (app) => {
  const params = { shopId: 'demo-kanal-grill' };
  const route = [
    { name: 'OwnerDashboard', params },
    { name: 'ClaimShop', params },
  ];
  await app.launchApp({ userId: (await createTestUser()).id, route });
  await app.saveScreenshot('claim-already-claimed', 'owner.claim.alreadyClaimed.title');

  await app.pressButtons('common.actions.close');
  await app.saveScreenshot('owner-dashboard-non-owner', 'owner.nonOwner.title');
});
