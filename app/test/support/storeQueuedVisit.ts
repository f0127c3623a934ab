import { createVisitFixture } from '@drehpunkt/domain/test/fixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createVisitQueueStorage } from '../../src/sync/visitQueueStorage';

/** Call it before rendering: the app reads the queue at launch. */
export function storeQueuedVisit(overrides = {}) {
  const visit = { ...createVisitFixture(), mayBeCommitted: false, failure: null, ...overrides };
  return createVisitQueueStorage(AsyncStorage).writeVisit(visit);
}
