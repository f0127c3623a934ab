import { createShopReference, type ContributionFields, type Shop } from '@drehpunkt/domain';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import {
  createPendingFields,
  getIssueReportCollection,
  getSubmissionCollection,
} from '@drehpunkt/functions/src/services/contributions/contributionDocuments';
import { DEMO_USERS } from '../demoUsers';
import { createPastContext, requireFeaturedShop } from './seedInput';

function createDenizFields(context: ServiceContext, id: string, ageHours: number): ContributionFields {
  return createPendingFields(id, DEMO_USERS.deniz, createPastContext(context, ageHours).now);
}

/** The approved correction equals the shop's current values, so no other document has to follow. */
export async function seedDecidedContributions(context: ServiceContext, featuredShops: Shop[]): Promise<void> {
  const { db } = context;
  const shop = requireFeaturedShop(featuredShops, 'demo-bosporus-eck');
  const batch = db.batch();

  batch.set(getIssueReportCollection(db).doc('demo-approved-report'), {
    ...createDenizFields(context, 'demo-approved-report', 70),
    status: 'approved',
    target: { kind: 'shop', shopId: shop.id },
    shop: createShopReference(shop),
    issue: 'address',
    text: '',
    correction: { kind: 'address', name: shop.name, street: shop.street, postcode: shop.postcode },
  });
  batch.set(getSubmissionCollection(db).doc('demo-rejected-item'), {
    ...createDenizFields(context, 'demo-rejected-item', 22),
    ...createShopReference(shop),
    status: 'rejected',
    reason: 'Getränke nehmen wir nicht in die Speisekarte auf. Danke trotzdem!',
    kind: 'menuItem',
    name: 'Ayran, hausgemacht',
    category: 'other',
    meat: 'veggie',
    priceCents: 300,
  });
  batch.set(getIssueReportCollection(db).doc('demo-rejected-report'), {
    ...createDenizFields(context, 'demo-rejected-report', 400),
    status: 'rejected',
    reason: 'Wir haben nachgefragt: Das waren nur Betriebsferien.',
    target: { kind: 'shop', shopId: 'demo-berlin-3' },
    shop: createShopReference(requireFeaturedShop(featuredShops, 'demo-berlin-3')),
    issue: 'closed',
    text: 'Seit einer Woche ist der Rollladen unten.',
    correction: { kind: 'closed' },
  });
  await batch.commit();
}
