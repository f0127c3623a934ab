import { deleteApp, initializeApp } from 'firebase-admin/app';
import * as logger from 'firebase-functions/logger';
import { createNotificationQueue } from '../../src/integrations/notificationQueue';

it('logs a failure to enqueue and does not pass it to the caller', async () => {
  const deletedApp = initializeApp({ projectId: 'demo-deleted' }, 'deleted');
  await deleteApp(deletedApp);

  await createNotificationQueue(deletedApp).enqueueEvent({
    kind: 'friendRequest',
    actorId: 'alice',
    recipientId: 'bob',
  });

  expect(logger.error).toHaveBeenCalledWith(
    'Failed to enqueue a notification event of kind friendRequest',
    expect.objectContaining({ code: 'app/app-deleted' }),
  );
});
