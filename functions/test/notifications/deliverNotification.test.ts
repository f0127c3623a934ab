import { seedShop } from '../support/documents';
import { createTestBackend } from '../support/testBackend';
import { db } from '../support/testProject';
import { createUserIds, listRecipientIds, PRICE_EVENT, runDeliveryTask, seedWatchers } from './deliverySupport';

let backend;

/** Makes the first message to each of `userIds` fail. */
function failFirstSend(userIds: string[]) {
  const pendingIds = new Set(userIds);
  const { send } = backend.context.pushSender;
  backend.context.pushSender.send = async (userId, type, payload) => {
    if (pendingIds.delete(userId)) throw new Error('The push gateway responded with status 502');
    await send(userId, type, payload);
  };
}

beforeEach(async () => {
  backend = createTestBackend();
  await seedShop();
});

describe('recipients', () => {
  it('reaches each watcher once across several pages', async () => {
    await seedWatchers(createUserIds(250));

    await runDeliveryTask(backend, PRICE_EVENT);

    expect(listRecipientIds(backend)).toEqual(createUserIds(250));
  });

  it('skips the user who caused the event', async () => {
    await seedWatchers(['alice', 'bob']);

    await runDeliveryTask(backend, { ...PRICE_EVENT, actorId: 'alice' });

    expect(listRecipientIds(backend)).toEqual(['bob']);
  });

  it('skips the watchers of other shops', async () => {
    await Promise.all([seedWatchers(['alice']), seedShop({ id: 'shop-2' })]);

    await runDeliveryTask(backend, { ...PRICE_EVENT, shopId: 'shop-2' });

    expect(listRecipientIds(backend)).toEqual([]);
  });

  it('skips a watcher whose account is being deleted', async () => {
    await seedWatchers(['alice', 'bob']);
    await db.doc('users/alice').delete();

    await runDeliveryTask(backend, PRICE_EVENT);

    expect(listRecipientIds(backend)).toEqual(['bob']);
  });
});

describe('retries', () => {
  it('reaches the other recipients before it fails the task', async () => {
    await seedWatchers(createUserIds(120));
    failFirstSend(['user-0000']);

    await expect(runDeliveryTask(backend, PRICE_EVENT)).rejects.toThrow('failed for 1 recipients');

    expect(listRecipientIds(backend)).toEqual(createUserIds(120).slice(1));
  });

  it.each([
    ['two recipients', ['user-0003', 'user-0119']],
    ['all recipients', createUserIds(120)],
  ])('has reached everyone once after a retry for %s', async (_description, failingUserIds) => {
    await seedWatchers(createUserIds(120));
    failFirstSend(failingUserIds);
    await runDeliveryTask(backend, PRICE_EVENT, 'task-1').catch(() => {});

    await runDeliveryTask(backend, PRICE_EVENT, 'task-1');

    expect(listRecipientIds(backend)).toEqual(createUserIds(120));
  });

  it('sends nothing when a completed task is dispatched again', async () => {
    await seedWatchers(['alice']);
    await runDeliveryTask(backend, PRICE_EVENT, 'task-1');

    await runDeliveryTask(backend, PRICE_EVENT, 'task-1');

    expect(listRecipientIds(backend)).toEqual(['alice']);
  });

  it('delivers an equal event of another task', async () => {
    await seedWatchers(['alice']);
    await runDeliveryTask(backend, PRICE_EVENT, 'task-1');

    await runDeliveryTask(backend, PRICE_EVENT, 'task-2');

    expect(listRecipientIds(backend)).toEqual(['alice', 'alice']);
  });
});
