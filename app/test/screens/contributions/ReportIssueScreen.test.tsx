import { AppError, createBoundsAround, UNKNOWN_FACTS } from '@drehpunkt/domain';
import { createShopFixture } from '@drehpunkt/domain/test/fixtures';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers } from '../../support/advanceTimers';
import { FRIDAY_HOURS, renderShopForm } from './renderShopForm';

const SHOP_TARGET = { kind: 'shop', shopId: 'shop-1' };
const REVIEW_TARGET = { kind: 'review', visitId: 'visit-1' };

async function renderReport(params) {
  const reportIssue = jest.fn();
  const form = await renderShopForm({
    route: 'ReportIssue',
    params: { target: SHOP_TARGET, ...params },
    callables: { reportIssue },
  });

  /** Returns the request, or `undefined` if none was sent. */
  async function sendReport() {
    await form.pressButton('Send');
    return reportIssue.mock.lastCall?.[0];
  }

  return { ...form, reportIssue, sendReport };
}

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

describe('a shop', () => {
  it('is reported as closed for good', async () => {
    const { selectRadio, sendReport } = await renderReport({});

    await selectRadio('Closed for good');

    expect(await sendReport()).toMatchObject({ target: SHOP_TARGET, issue: 'closed', correction: { kind: 'closed' } });
  });

  it('gets hours in addition to its current ones', async () => {
    const { pressButton, sendReport } = await renderReport({ reason: 'hours' });

    await pressButton('Add hours on Monday');

    const { correction } = await sendReport();
    expect(correction.intervals).toEqual([FRIDAY_HOURS, { weekday: 0, opens: '11:00', closes: '22:00' }]);
  });

  it('gets a street and keeps its name and postcode', async () => {
    const { sendReport } = await renderReport({ reason: 'address' });

    await enterText('Street and number', 'Uferweg 12 ');

    const { correction } = await sendReport();
    expect(correction).toEqual({ kind: 'address', name: 'Kanal Grill', street: 'Uferweg 12', postcode: '10999' });
  });

  it('gets a fact and keeps the known ones', async () => {
    const { selectRadio, sendReport } = await renderReport({ reason: 'facts' });

    await selectRadio('Wi-Fi: No');

    expect((await sendReport()).correction.facts).toEqual({ ...UNKNOWN_FACTS, halal: true, wifi: false });
  });

  it('gets the position under the pin', async () => {
    const { sendReport } = await renderReport({ reason: 'position' });

    fireEvent(screen.getByTestId('map'), 'boundsChange', createBoundsAround({ lat: 52.5, lng: 13.42 }, 100));

    const { correction } = await sendReport();
    expect(correction).toEqual({ kind: 'position', lat: expect.closeTo(52.5, 6), lng: expect.closeTo(13.42, 6) });
  });

  it('is reported as a duplicate of a nearby shop', async () => {
    const { backend, selectRadio, sendReport } = await renderReport({});
    backend.getDocuments.mockResolvedValueOnce([createShopFixture(), createShopFixture({ id: 'shop-2' })]);

    await selectRadio('Listed twice');
    await selectRadio(/Kanal Grill/);

    expect((await sendReport()).correction).toMatchObject({ kind: 'duplicate', originalShopId: 'shop-2' });
  });

  it.each(['hours', 'address', 'facts', 'price', 'position'])('gets no unchanged %s', async (reason) => {
    const { sendReport } = await renderReport({ reason });

    expect(await sendReport()).toBeUndefined();
    expect(screen.getByText(/That’s what we list already/)).toBeOnTheScreen();
  });

  it('gets a note without a correction if the values are unchanged', async () => {
    const { sendReport } = await renderReport({ reason: 'hours' });

    await enterText('Note', 'It was closed at noon.');

    expect(await sendReport()).toMatchObject({ issue: 'hours', text: 'It was closed at noon.', correction: null });
  });

  it('ignores invalid input of an issue that is no longer selected', async () => {
    const { pressButton, selectRadio, sendReport } = await renderReport({ reason: 'address' });
    await enterText('Postcode', '1');

    await pressButton('Other topic');
    await selectRadio('Closed for good');

    expect(await sendReport()).toMatchObject({ issue: 'closed' });
  });
});

it('proposes a new price for the reported dish', async () => {
  const { sendReport } = await renderReport({ target: { kind: 'price', shopId: 'shop-1', menuItemId: 'doner-veal' } });

  await enterText('Correct price', '8,5');

  expect((await sendReport()).correction).toMatchObject({ kind: 'price', menuItemId: 'doner-veal', priceCents: 850 });
});

it.each([
  REVIEW_TARGET,
  { kind: 'reply', visitId: 'visit-1' },
  { kind: 'photo', photoId: 'photo-1' },
  { kind: 'offer', shopId: 'shop-1', offerId: 'offer-1' },
  { kind: 'newsPost', shopId: 'shop-1', newsPostId: 'post-1' },
  { kind: 'user', userId: 'bob' },
])('reports a target of kind $kind', async (target) => {
  const { selectRadio, sendReport } = await renderReport({ target });

  await selectRadio('Spam or advertising');

  expect(await sendReport()).toEqual({ id: expect.any(String), target, issue: 'spam', text: '', correction: null });
  expect(screen.getByText('Thanks! We’ll take a look.')).toBeOnTheScreen();
});

it('asks for a reason', async () => {
  const { sendReport } = await renderReport({ target: REVIEW_TARGET });

  expect(await sendReport()).toBeUndefined();
  expect(screen.getByText('Please choose one.')).toBeOnTheScreen();
});

it.each([SHOP_TARGET, REVIEW_TARGET])('asks for a note for "Something else" about a $kind', async (target) => {
  const { selectRadio, sendReport } = await renderReport({ target });

  await selectRadio('Something else');

  expect(await sendReport()).toBeUndefined();
  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
});

it('uses a new request id if the report was edited after a lost response', async () => {
  const { reportIssue, selectRadio, sendReport } = await renderReport({ target: REVIEW_TARGET });
  reportIssue.mockRejectedValueOnce(new AppError('offline', 'No response'));
  await selectRadio('Spam or advertising');
  const firstRequest = await sendReport();

  await enterText('Note', 'It links to a casino.');

  expect((await sendReport()).id).not.toBe(firstRequest.id);
});
