import type { User } from '@drehpunkt/domain';
import { getUserCollection } from '@drehpunkt/functions/src/services/collections';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { acceptFriendRequest } from '@drehpunkt/functions/src/services/friends/acceptFriendRequest';
import { sendFriendRequest } from '@drehpunkt/functions/src/services/friends/sendFriendRequest';
import { DEMO_USERS, type DemoUser } from './demoUsers';

async function readDemoUser({ db }: ServiceContext, { id }: DemoUser): Promise<User> {
  const user = (await getUserCollection(db).doc(id).get()).data();
  if (!user) throw new Error(`No user has userId ${id}; seedUsers must run before seedFriends`);
  return user;
}

export async function seedFriends(context: ServiceContext): Promise<void> {
  const { mira, jonas, amal, priya, luc, emre, sofia } = DEMO_USERS;
  const deniz = await readDemoUser(context, DEMO_USERS.deniz);

  for (const friend of [mira, jonas, amal, priya, luc]) {
    await sendFriendRequest(context, deniz, { handle: friend.handle });
    await acceptFriendRequest(context, await readDemoUser(context, friend), { userId: deniz.id });
  }
  await sendFriendRequest(context, await readDemoUser(context, emre), { handle: deniz.handle });
  await sendFriendRequest(context, deniz, { handle: sofia.handle });
}
