import { BERLIN_POSITION } from '../support/app';
import { createTestUser } from '../support/backend';
import { createOutlyingShop } from '../support/outlyingShop';
import { createCommunityPrice } from '../support/priceFixtures';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

const SHOP_ID = 'demo-kanal-grill';
const SHOP_TARGET = { kind: 'shop', shopId: SHOP_ID };

captureAllVariants('reporting a dish and a shop issue', async (app) => {
  const route = [
    { name: 'ReportIssue', params: { target: SHOP_TARGET } },
    { name: 'ReportMenuItem', params: { shopId: SHOP_ID } },
  ];
  await app.launchApp({ userId: (await createTestUser()).id, route });
  await app.saveScreenshot('reportMenuItem-main', 'contributions.menuItem.submit');

  await app.pressButtons('common.actions.close');
  await app.saveScreenshot('reportIssue-main', 'contributions.issues.hours');

  await app.selectRadio('contributions.issues.hours');
  await app.saveScreenshot('reportIssue-hours');
});

captureDefaultVariant('shop corrections', async (app) => {
  const params = { target: SHOP_TARGET, reason: 'address' };
  const { id: userId } = await createTestUser();
  await app.launchApp({ userId, position: BERLIN_POSITION, route: { name: 'ReportIssue', params } });
  await app.pressButtons('contributions.report.send');
  await app.saveScreenshot('reportIssue-unchanged');

  for (const issue of ['facts', 'price', 'position', 'duplicate', 'closed']) {
    await app.pressButtons('contributions.report.changeIssue');
    await app.selectRadio(`contributions.issues.${issue}`);
    await app.saveScreenshot(`reportIssue-${issue}`);
  }
  await app.captureSubmission('reportIssue', 'reportIssue', () => app.pressButtons('contributions.report.send'));
});

captureDefaultVariant('reporting a review', async (app) => {
  const params = { target: { kind: 'review', visitId: `${SHOP_ID}-visit-0` } };
  await app.launchApp({ userId: (await createTestUser()).id, route: { name: 'ReportIssue', params } });
  await app.selectRadio('contributions.issues.spam');
  await app.saveScreenshot('reportIssue-content');

  await app.captureSubmission('reportIssue-content', 'reportIssue', () =>
    app.pressButtons('contributions.report.send'),
  );
});

captureDefaultVariant('submitting a dish', async (app) => {
  const shop = await createOutlyingShop({ price: createCommunityPrice(700) });
  const { id: userId } = await createTestUser();
  const submitForm = () => app.pressButtons('contributions.menuItem.submit');
  await app.launchApp({ userId, route: { name: 'ReportMenuItem', params: { shopId: shop.id } } });
  await app.fillField('contributions.menuItem.name', 'Adana Dürüm');
  await app.selectRadio('common.categories.durum');
  await app.selectRadio('common.meats.lamb');
  await app.fillField('contributions.issues.price', '45');
  await submitForm();
  await app.saveScreenshot('reportMenuItem-outlier');

  await app.fillField('contributions.issues.price', '9,50');
  await app.captureSubmission('reportMenuItem', 'submitMenuItem', submitForm);

  await submitForm();
  await app.saveScreenshot('reportMenuItem-sent', 'contributions.menuItem.sentTitle');
});
