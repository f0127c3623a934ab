import fc from 'fast-check';
import { createQueueHarness } from './queueHarness';

const faultsArbitrary = fc.array(fc.constantFrom('none', 'lostRequest', 'lostResponse', 'internal'), {
  maxLength: 30,
  size: 'max',
});
const eventsArbitrary = fc.array(
  fc.oneof(
    fc.record({ type: fc.constant('enqueue'), photoCount: fc.nat(2) }),
    fc.record({ type: fc.constant('flush'), isAwaited: fc.boolean() }),
    fc.record({ type: fc.constant('restart'), stepLimit: fc.option(fc.nat(25), { nil: Infinity }) }),
  ),
  { minLength: 5, maxLength: 25 },
);

/** Returns the visits whose `enqueueVisit` succeeded, after a last launch without faults. */
async function runSchedule({ launchApp, createDraft, server }, events) {
  const acceptedVisits = [];
  let queue = launchApp();

  for (const [index, event] of events.entries()) {
    if (event.type === 'restart') queue = launchApp(event.stepLimit);
    if (event.type === 'enqueue') {
      const draft = createDraft({ id: `visit-${index}`, photoCount: event.photoCount });
      const [{ status }] = await Promise.allSettled([queue.enqueueVisit(draft)]);
      if (status === 'fulfilled') acceptedVisits.push(draft);
    }
    const flush = queue.flushVisits();
    if (event.isAwaited) await flush;
  }

  server.faults.length = 0;
  await launchApp().flushVisits();
  return acceptedVisits;
}

it('stores every accepted visit and photo exactly once over 1,000 schedules of faults and restarts', async () => {
  const property = fc.asyncProperty(eventsArbitrary, faultsArbitrary, async (events, faults) => {
    const harness = createQueueHarness();
    const { device, server } = harness;
    server.faults.push(...faults);

    const acceptedVisits = await runSchedule(harness, events);

    const expected = new Map(
      acceptedVisits.map(({ id, photos }) => [id, photos.map(({ uploadId }) => `photo-${uploadId}`)]),
    );
    expect(new Map([...server.visits].map(([id, { photoIds }]) => [id, photoIds]))).toEqual(expected);
    expect(server.photoIds).toEqual(new Set([...expected.values()].flat()));
    expect([...device.rows, ...device.fileNames]).toEqual([]);
  });

  await fc.assert(property, { seed: 20_270_109, numRuns: 1000 });
});
