import { seedShop, seedUser } from '../support/documents';
import { createVisitBackend } from '../visits/visitFixtures';

export const OFFER_FIELDS = { title: 'Döner + Ayran', body: '', validFrom: '2027-01-09', validTo: '2027-01-15' };

/** As `createVisitBackend`, with `shop-1` owned by the user `owner`. */
export async function createOwnerBackend() {
  const backend = await createVisitBackend();
  await Promise.all([seedUser({ id: 'owner' }), seedShop({ ownerId: 'owner' })]);
  return {
    ...backend,
    callAsOwner: (name: string, fields = {}) => backend.callFunction(name, 'owner', { shopId: 'shop-1', ...fields }),
  };
}
