import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { createDemoUser } from '../demoUsers';
import { seedAccount } from '../seedUsers';

/** Demo data: none of these people exist. */
// prettier-ignore
const REVIEWER_NAMES = [
  'Lena', 'Can', 'Paul', 'Elif', 'Nora', 'Tarek', 'Hanna', 'Milan', 'Yara', 'Felix', 'Selin', 'Arjun', 'Greta', 'Mateo',
];

/** Returns the user ids. */
export async function seedReviewers(context: ServiceContext): Promise<string[]> {
  const userIds: string[] = [];
  for (const name of REVIEWER_NAMES) {
    const user = await seedAccount(context, createDemoUser(name, 'reviewer'), 'de');
    userIds.push(user.id);
  }
  return userIds;
}
