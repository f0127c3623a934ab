import { randomUUID } from 'node:crypto';
import type { Language, OpeningHours, Shop, User } from '@drehpunkt/domain';
import { createDailyHoursFixture, createShopFixture } from '@drehpunkt/domain/test/fixtures';
import { createFunctions } from '@drehpunkt/functions/src/createFunctions';
import { markShopChanged } from '@drehpunkt/functions/src/services/shops/shopChanges';
import { expect } from '@playwright/test';
import { INBOX_URL } from '../../dev/addresses';
import { createDevContext } from '../../dev/functions/devContext';
import { seedAccount } from '../../dev/seed/seedUsers';

export { runSchedule } from '../../dev/functions/schedules';

export const { db } = createDevContext();
const functions = createFunctions(createDevContext);

/** Tests share one database, so each creates its own documents under unique ids. */
export function createUniqueId(prefix: string) {
  return `${prefix}_${randomUUID().slice(0, 8)}`;
}

export async function createTestUser(
  overrides: Partial<Pick<User, 'displayName' | 'role' | 'handle'>> & { language?: Language } = {},
) {
  const id = createUniqueId('test');
  const account = {
    id,
    email: `${id}@test.example`,
    handle: id,
    displayName: 'Test User',
    role: 'user' as const,
    ...overrides,
  };
  return { ...(await seedAccount(createDevContext(), account, overrides.language ?? 'en')), email: account.email };
}

/** The shop reaches the map after `runSchedule('publishShopTiles')`. */
export async function createTestShop(
  overrides: Partial<Shop> = {},
  hours: OpeningHours = createDailyHoursFixture('00:00', '00:00'),
) {
  const shop = createShopFixture({ id: createUniqueId('test'), ...overrides });
  const batch = db
    .batch()
    .set(db.doc(`shops/${shop.id}`), shop)
    .set(db.doc(`openingHours/${shop.id}`), hours);
  markShopChanged(db, batch, shop.id);
  await batch.commit();
  return shop;
}

/** Runs a real callable in the test process, to arrange data. */
export function callFunctionAs(userId: string, name: string, data: unknown = {}) {
  return functions[name].run({ data, auth: { uid: userId }, rawRequest: { headers: {} } });
}

export async function readSignInCode(email: string) {
  async function findCode() {
    const mails = await (await fetch(`${INBOX_URL}/api/email`)).json();
    return mails.findLast((mail) => mail.to[0].address === email)?.subject.slice(-6);
  }

  await expect.poll(findCode).toMatch(/^\d{6}$/);
  return findCode();
}
