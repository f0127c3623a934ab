import { computeRetryDelayMs } from '../../src/sync/backoff';
import { canEditQueuedVisit } from '../../src/sync/queuedVisit';
import { createQueueHarness } from './queueHarness';

async function createQueueWithVisit({ faults = [], ...draftOptions } = {}) {
  const harness = createQueueHarness();
  const queue = harness.launchApp();
  await queue.enqueueVisit(harness.createDraft(draftOptions));
  harness.server.faults.push(...faults);
  return { ...harness, queue };
}

describe('sending', () => {
  it('persists a visit before any request', async () => {
    const { server, readStoredVisits } = await createQueueWithVisit();

    expect(readStoredVisits()).toMatchObject([{ id: 'visit-1' }]);
    expect(server.requestNames).toEqual([]);
  });

  it('deletes the row and the photo files of a synced visit', async () => {
    const { queue, device } = await createQueueWithVisit({ photoCount: 2 });

    await queue.flushVisits();

    expect([...device.rows, ...device.fileNames]).toEqual([]);
  });

  it('sends each request once for two flushes at once', async () => {
    const { queue, server } = await createQueueWithVisit({ photoCount: 1 });

    await Promise.all([queue.flushVisits(), queue.flushVisits()]);

    expect(server.requestNames).toEqual(['uploadPhoto', 'logVisit']);
  });

  it('gets the achievements from the retry after a lost response', async () => {
    const { queue } = await createQueueWithVisit({ faults: ['lostResponse'] });
    await queue.flushVisits();

    await queue.flushVisits();

    expect(queue.store.getState().results).toMatchObject([{ earnedAchievementCodes: ['first-visit'] }]);
  });

  it('skips an uploaded photo after a restart', async () => {
    const { queue, server, launchApp } = await createQueueWithVisit({ photoCount: 2, faults: ['none', 'lostRequest'] });
    await queue.flushVisits();
    server.requestNames.length = 0;

    await launchApp().flushVisits();

    expect(server.requestNames).toEqual(['uploadPhoto', 'logVisit']);
  });

  it('uploads a photo again after the server has deleted it', async () => {
    const { queue, server } = await createQueueWithVisit({ photoCount: 1, faults: ['none', 'photo-not-found'] });
    await queue.flushVisits();

    await queue.flushVisits();

    expect(server.visits.get('visit-1').photoIds).toEqual([[...server.photoIds][1]]);
  });

  it("does not send another user's visit", async () => {
    const { queue, server } = await createQueueWithVisit({ userId: 'bob' });

    await queue.flushVisits();

    expect(server.requestNames).toEqual([]);
  });

  it('does not send a locked visit', async () => {
    const { queue, server } = await createQueueWithVisit();

    queue.lockVisit('visit-1');
    await queue.flushVisits();

    expect(server.requestNames).toEqual([]);
  });
});

describe('failures', () => {
  it('keeps a refused visit with its reason and does not send it again', async () => {
    const { queue, launchApp, readStoredVisits } = await createQueueWithVisit({ faults: ['shop-not-found'] });
    await queue.flushVisits();

    await launchApp().flushVisits();

    expect(readStoredVisits()).toMatchObject([{ failure: { stage: 'visit', code: 'shop-not-found' } }]);
  });

  it.each(['shop-not-found', 'internal'])('sends the next visit after %s', async (code) => {
    const { queue, server, createDraft } = await createQueueWithVisit({ faults: [code] });
    await queue.enqueueVisit(createDraft({ id: 'visit-2' }));

    await queue.flushVisits();

    expect([...server.visits.keys()]).toEqual(['visit-2']);
  });

  it.each([
    ['lostRequest', 1],
    ['internal', 1],
    ['visit-daily-limit', 0],
    ['shop-not-found', 0],
  ])('counts %s as %d failures for the backoff', async (fault, expectedCount) => {
    const { queue } = await createQueueWithVisit({ faults: [fault] });

    await queue.flushVisits();

    expect(queue.store.getState().failureCount).toBe(expectedCount);
  });

  it.each([
    [['lostResponse', 'lostResponse'], false],
    [['lostResponse', 'account-suspended'], false],
    [['lostRequest', 'visit-daily-limit'], true],
    [['unauthenticated', 'unauthenticated'], true],
  ])('after %j, canEditQueuedVisit is %s', async (faults, expected) => {
    const { queue, readStoredVisits } = await createQueueWithVisit({ faults });

    await queue.flushVisits();
    await queue.flushVisits();

    expect(canEditQueuedVisit(readStoredVisits()[0])).toBe(expected);
  });

  it('holds the visit back while a photo is refused', async () => {
    const { queue, server } = await createQueueWithVisit({ photoCount: 1, faults: ['photo-invalid'] });

    await queue.flushVisits();

    expect(server.requestNames).toEqual(['uploadPhoto']);
  });

  it('sends the uploaded photos when told to omit the failed ones', async () => {
    const { queue, server } = await createQueueWithVisit({ photoCount: 2, faults: ['photo-invalid'] });
    await queue.flushVisits();

    await queue.sendWithoutFailedPhotos('visit-1');

    expect(server.visits.get('visit-1').photoIds).toEqual(['photo-visit-1-1']);
  });
});

describe('storage', () => {
  it('reads a row of format version 1', async () => {
    const { device, server, launchApp } = createQueueHarness();
    device.rows.set(
      'visitQueue/alice/v1',
      `{"version":1,"visit":{"id":"v1","userId":"alice","shopId":"shop-1","shopName":"Kanal Grill",
        "menuItemId":"doner-veal","dish":{"name":null,"category":"doner","meat":"veal"},"stars":4,"priceCents":750,
        "comment":"","visitedAtMs":1799496000000,"photos":[{"fileName":"a.jpg","uploadId":"a","photoId":"p1"}],
        "mayBeCommitted":false,"failure":null}}`,
    );

    await launchApp().flushVisits();

    expect(server.visits.get('v1')).toMatchObject({ stars: 4, priceCents: 750, photoIds: ['p1'] });
  });

  it.each(['{"version":1,"vis', '{"version":1,"visit":{}}', '{"version":2}', 'null'])(
    'sends other visits and keeps the unreadable row %s with its files',
    async (json) => {
      const { device, launchApp } = await createQueueWithVisit();
      device.rows.set('visitQueue/alice/other', json);
      device.fileNames.add('other.jpg');

      await launchApp().flushVisits();

      expect([...device.rows.values(), ...device.fileNames]).toEqual([json, 'other.jpg']);
    },
  );

  it('deletes the files of an abandoned form at launch', async () => {
    const { device, launchApp } = await createQueueWithVisit({ photoCount: 1 });
    device.fileNames.add('abandoned.jpg');
    device.isOnline = false;

    await launchApp().flushVisits();

    expect([...device.fileNames]).toEqual(['visit-1-0.jpg']);
  });

  it('rejects a visit that cannot be persisted', async () => {
    const { launchApp, createDraft } = createQueueHarness();
    const queue = launchApp(0);

    await expect(queue.enqueueVisit(createDraft())).rejects.toThrow();
    expect(queue.store.getState().visits).toEqual([]);
  });

  it("erases only the given user's visits and files", async () => {
    const { queue, device, createDraft } = await createQueueWithVisit({ photoCount: 1 });
    await queue.enqueueVisit(createDraft({ id: 'visit-2', userId: 'bob', photoCount: 1 }));

    await queue.eraseVisits('alice');

    expect([...device.rows.keys(), ...device.fileNames]).toEqual(['visitQueue/bob/visit-2', 'visit-2-0.jpg']);
  });
});

it.each([
  [1, 0, 2000],
  [3, 0, 8000],
  [3, 0.5, 6000],
  [2000, 0, 300_000],
])('delays retry %d with jitter %d by %d ms', (failureCount, jitter, expectedMs) => {
  expect(computeRetryDelayMs(failureCount, jitter)).toBe(expectedMs);
});
