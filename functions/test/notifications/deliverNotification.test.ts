import { seedShop } from '../support/documents';
import { createTestBackend } from '../support/testBackend';
import { db } from '../support/testProject';
import { createUserIds } from '../support/userIds';
import { listRecipientIds, PRICE_EVENT, runDeliveryTask, seedWatchers } from './deliverySupport';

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

/** Runs `task-1` up to its message to `userId`. That message never completes, as if the process had crashed. */
function runUntilCrash(userId: string) {
  return new Promise<void>((resolve) => {
    const crashingBackend = createTestBackend();
    crashingBackend.context.pushSender.send = async (recipientId) => {
      if (recipientId !== userId) return;
      resolve();
      await new Promise(() => {});
    };
    void runDeliveryTask(crashingBackend, PRICE_EVENT, 'task-1');
  });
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

  it('resumes with the page during which an attempt crashed', async () => {
    await seedWatchers(createUserIds(250));
    await runUntilCrash('user-0199');

    await runDeliveryTask(backend, PRICE_EVENT, 'task-1');

    expect(listRecipientIds(backend)).toEqual(createUserIds(250).slice(100));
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
