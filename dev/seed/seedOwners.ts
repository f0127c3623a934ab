import { addDays, createFactFields, DAY_MS, getBerlinDate, getBerlinInstant, type Shop } from '@drehpunkt/domain';
import {
  getNewsCollection,
  getOfferCollection,
  getOpeningHoursCollection,
  getOwnerReplyCollection,
  getVisitCollection,
} from '@drehpunkt/functions/src/services/collections';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { createOwnerReport } from '@drehpunkt/functions/src/services/owner/menu';
import { readPriceState } from '@drehpunkt/functions/src/services/prices/priceState';
import { applyPriceUpdate } from '@drehpunkt/functions/src/services/prices/priceUpdate';
import { readOwnerChangeFields } from '@drehpunkt/functions/src/services/ratings/shopRating';
import { readActiveShop, updateShop } from '@drehpunkt/functions/src/services/shops/shopDocuments';
import { runInTransaction, type TransactionScope } from '@drehpunkt/functions/src/services/transactionScope';
import { DEMO_USERS } from './demoUsers';

const OWNER_ID = DEMO_USERS.owner.id;
const OWNED_SHOP_COUNT = 2;
const MAIN_SHOP_ID = 'demo-kanal-grill';

/** No döner among them, so that the shop's döner price stays as generated. */
const EXPIRING_ITEM_IDS = ['durum-chicken', 'box-chicken'];
const EXPIRING_PRICE_AGE_DAYS = 84;
const DAYS_UNTIL_CLOSURE = 19;

const NEWS = [
  { ageDays: 9, body: 'Ab sofort backen wir unser Fladenbrot jeden Morgen selbst. Kommt probieren!' },
  { ageDays: 34, body: 'Bei uns könnt ihr jetzt auch mit Karte zahlen, ohne Mindestbetrag.' },
];
const REPLIES = {
  praise: 'Danke dir, das freut das ganze Team! Bis zum nächsten Mal.',
  criticism: 'Danke für die ehrliche Rückmeldung. Wir haben es im Team besprochen und machen es besser.',
};

export async function seedOwners(context: ServiceContext, featuredShops: Shop[]): Promise<void> {
  for (const { id } of featuredShops.slice(0, OWNED_SHOP_COUNT)) {
    await runInTransaction(context, (scope) => assignOwner(scope, id));
  }
  await Promise.all([seedAnnouncements(context, MAIN_SHOP_ID), seedReplies(context, MAIN_SHOP_ID)]);
}

async function assignOwner(scope: TransactionScope, shopId: string): Promise<void> {
  const shop = await readActiveShop(scope.db, scope.transaction, shopId);
  const ownerFields = await readOwnerChangeFields(scope, shop, OWNER_ID);
  if (shopId === MAIN_SHOP_ID) await addExpiringPrices(scope, shop);

  const factFields = createFactFields(shop, 'owner', { ...shop.factSources, hours: 'owner' });
  updateShop(scope.db, scope.transaction, shopId, { ...ownerFields, ...factFields });
}

async function addExpiringPrices(scope: TransactionScope, shop: Shop): Promise<void> {
  const state = await readPriceState(scope, shop);
  const reportTime = new Date(scope.now.getTime() - EXPIRING_PRICE_AGE_DAYS * DAY_MS);
  const addedReports = state.menuItems
    .filter(({ id }) => EXPIRING_ITEM_IDS.includes(id))
    .flatMap((item) => (item.price ? createOwnerReport(OWNER_ID, item, item.price.priceCents, reportTime) : []));
  await applyPriceUpdate(scope, state, { actorId: OWNER_ID, addedReports });
}

async function seedAnnouncements({ db, now }: ServiceContext, shopId: string): Promise<void> {
  const today = getBerlinDate(now);
  const post = { shopId, authorId: OWNER_ID, status: 'active' } as const;
  const getMidnightMs = (ageDays: number): number => getBerlinInstant(addDays(today, -ageDays), '00:00').getTime();

  const batch = db.batch();
  batch.update(getOpeningHoursCollection(db).doc(shopId), { closureDays: [addDays(today, DAYS_UNTIL_CLOSURE)] });
  batch.set(getOfferCollection(db, shopId).doc('offer-1'), {
    ...post,
    id: 'offer-1',
    title: 'Döner + Ayran für 8 €',
    body: 'Gilt für jeden Döner im Brot, vor Ort und zum Mitnehmen.',
    validFrom: addDays(today, -1),
    validTo: addDays(today, 12),
    createdAtMs: getMidnightMs(1),
  });
  NEWS.forEach(({ ageDays, body }, index) => {
    const id = `news-${index + 1}`;
    batch.set(getNewsCollection(db, shopId).doc(id), { ...post, id, body, createdAtMs: getMidnightMs(ageDays) });
  });
  await batch.commit();
}

/** Answers every second review that has a comment. */
async function seedReplies({ db, now }: ServiceContext, shopId: string): Promise<void> {
  const { docs } = await getVisitCollection(db).where('shopId', '==', shopId).get();
  const visits = docs.map((snapshot) => snapshot.data()).filter(({ comment }) => comment !== '');

  const batch = db.batch();
  for (const { id: visitId, stars } of visits.filter((_, index) => index % 2 === 0)) {
    const text = stars >= 4 ? REPLIES.praise : REPLIES.criticism;
    const reply = { visitId, shopId, ownerId: OWNER_ID, text, hidden: false, createdAtMs: now.getTime() };
    batch.set(getOwnerReplyCollection(db).doc(visitId), reply);
    batch.update(getVisitCollection(db).doc(visitId), { hasReply: true });
  }
  await batch.commit();
}
