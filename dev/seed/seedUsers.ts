import type { Language, User } from '@drehpunkt/domain';
import { getEmailAccountCollection, hashEmail } from '@drehpunkt/functions/src/services/auth/authCollections';
import { createAccount } from '@drehpunkt/functions/src/services/auth/createAccount';
import { getUserCollection } from '@drehpunkt/functions/src/services/collections';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { DEMO_USERS, type DemoUser } from './demoUsers';

export async function seedAccount(
  context: ServiceContext,
  { id, email, handle, displayName, role }: Omit<DemoUser, 'description'>,
  language: Language,
): Promise<User> {
  await getEmailAccountCollection(context.db).doc(hashEmail(email)).set({ email, userId: id });
  const user = await createAccount(context, id, { handle, displayName, language, theme: 'system' });
  await getUserCollection(context.db).doc(id).update({ role });
  return { ...user, role };
}

export async function seedUsers(context: ServiceContext): Promise<void> {
  for (const demoUser of Object.values(DEMO_USERS)) await seedAccount(context, demoUser, 'de');
}
