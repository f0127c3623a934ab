import {
  normalizeHandle,
  summarizeUser,
  type SearchUsersRequest,
  type User,
  type UserSummary,
} from '@drehpunkt/domain';
import { getUserCollection } from '../collections';
import type { ServiceContext } from '../context';

const MAX_RESULT_COUNT = 20;
/** Sorts after every character of a handle. */
const RANGE_END_CHARACTER = '~';

/** Ignores blocks: a handle that vanished after its review was blocked would identify the reviewer. */
export async function searchUsers(
  { db }: ServiceContext,
  _caller: User,
  request: SearchUsersRequest,
): Promise<UserSummary[]> {
  const prefix = normalizeHandle(request.handlePrefix);
  if (prefix === '') return [];

  const { docs } = await getUserCollection(db)
    .orderBy('handle')
    .startAt(prefix)
    .endBefore(prefix + RANGE_END_CHARACTER)
    .limit(MAX_RESULT_COUNT)
    .get();
  return docs
    .map((snapshot) => snapshot.data())
    .filter((user) => !user.isSuspended)
    .map(summarizeUser);
}
