import { DAY_MS, LIMITS, SECOND_MS, type User } from '@drehpunkt/domain';
import type { DocumentData, Firestore, Query } from 'firebase-admin/firestore';
import { queryDeviceTokens } from '../../integrations/deviceTokens';
import { queryEmailAccount } from '../auth/authCollections';
import {
  getNewsCollection,
  getOfferCollection,
  getOwnerReplyCollection,
  getProfileCollection,
  getShopCollection,
  getVisitCollection,
} from '../collections';
import type { ServiceContext } from '../context';
import { getIssueReportCollection, getSubmissionCollection } from '../contributions/contributionDocuments';
import { queryUserFactVotes } from '../facts/factVotes';
import { listUserRelationships } from '../friends/userRelationships';
import { getPhotoCollection, getPhotoPath } from '../media/photoDocuments';
import { getModerationLogCollection } from '../moderation/moderationLog';
import { getWatchItemCollection } from '../notifications/watchItems';
import { getClaimCollection } from '../owner/claims';
import { queryUserPriceReports } from '../prices/userPriceReports';
import { getRateLimitCollection } from '../rateLimits';
import { getRaterCollection } from '../ratings/shopRating';
import { getAchievementCollection, getUserStatsCollection } from '../stats/statsCollections';
import { getVisitReceiptCollection } from '../visits/visitDocuments';
import { listOwnedShopIds } from './ownedShopIds';

const PHOTO_URL_LIFETIME_MS = LIMITS.exportLinkLifetimeDays * DAY_MS;

/** Top-level entries of the export, by name. */
type Sections = Record<string, unknown>;

/** Returns what is stored about `user`, without the id of any other user. */
export async function readUserData(context: ServiceContext, user: User): Promise<Sections> {
  const { db } = context;
  const sections = await Promise.all([
    readAccount(context, user),
    readVisits(db, user.id),
    readPhotos(context, user.id),
    readStats(db, user.id),
    listUserRelationships(context, user),
    readShopActivity(db, user.id),
    readOwnership(db, user.id),
    readModerationLog(db, user.id),
    readTechnicalRecords(db, user.id),
  ]);
  return Object.assign({}, ...sections);
}

async function readAccount({ db, auth }: ServiceContext, { friendIds: _friendIds, ...user }: User): Promise<Sections> {
  const [emailAccount] = await readMatches(queryEmailAccount(db, user.id));
  const [authUser] = (await auth.getUsers([{ uid: user.id }])).users;
  const lastSignInTime = authUser?.metadata.lastSignInTime;
  const lastSignInAt = lastSignInTime ? new Date(lastSignInTime) : null;
  return { account: { email: emailAccount?.email, ...user, lastSignInAt } };
}

async function readVisits(db: Firestore, userId: string): Promise<Sections> {
  const visits = await readMatches(getVisitCollection(db).where('userId', '==', userId));
  const shopIds = [...new Set(visits.map(({ shopId }) => shopId))];
  const ratings = await Promise.all(
    shopIds.map(async (shopId) => {
      const rater = (await getRaterCollection(db, shopId).doc(userId).get()).data();
      return rater ? [{ shopId, ...rater }] : [];
    }),
  );
  return { visits: visits.sort((first, second) => second.visitedAtMs - first.visitedAtMs), ratings: ratings.flat() };
}

async function readPhotos({ db, mediaStore, now }: ServiceContext, userId: string): Promise<Sections> {
  const storedPhotos = await readMatches(getPhotoCollection(db).where('userId', '==', userId));
  const photos = await Promise.all(
    storedPhotos.map(async (photo) => ({
      ...photo,
      url: await mediaStore.getUrl(getPhotoPath(photo.id, 'full'), PHOTO_URL_LIFETIME_MS / SECOND_MS),
      urlExpiresAtMs: now.getTime() + PHOTO_URL_LIFETIME_MS,
    })),
  );
  return { photos };
}

async function readStats(db: Firestore, userId: string): Promise<Sections> {
  return {
    profile: (await getProfileCollection(db).doc(userId).get()).data(),
    statistics: (await getUserStatsCollection(db).doc(userId).get()).data() ?? null,
    achievements: await readMatches(getAchievementCollection(db, userId)),
  };
}

async function readShopActivity(db: Firestore, userId: string): Promise<Sections> {
  const issueReports = await readMatches(getIssueReportCollection(db).where('userId', '==', userId));
  return {
    watchlist: await readWithShopNames(getWatchItemCollection(db, userId)),
    priceReports: await readWithShopNames(queryUserPriceReports(db, userId)),
    factVotes: await readWithShopNames(queryUserFactVotes(db, userId)),
    submissions: await readMatches(getSubmissionCollection(db).where('userId', '==', userId)),
    issueReports: issueReports.map((report) =>
      report.target.kind === 'user' ? { ...report, target: { kind: 'user' } } : report,
    ),
  };
}

/** All offers and news of a shop are its current owner's. */
async function readOwnership(db: Firestore, userId: string): Promise<Sections> {
  const shopIds = await listOwnedShopIds(db, userId);
  return {
    claims: await readMatches(getClaimCollection(db).where('userId', '==', userId)),
    ownedShopIds: shopIds,
    offers: (await Promise.all(shopIds.map((shopId) => readMatches(getOfferCollection(db, shopId))))).flat(),
    newsPosts: (await Promise.all(shopIds.map((shopId) => readMatches(getNewsCollection(db, shopId))))).flat(),
    replies: await readMatches(getOwnerReplyCollection(db).where('ownerId', '==', userId)),
  };
}

async function readModerationLog(db: Firestore, userId: string): Promise<Sections> {
  const entries = getModerationLogCollection(db);
  const decisions = await readMatches(entries.where('userId', '==', userId));
  const actions = await readMatches(entries.where('moderatorId', '==', userId));
  return {
    moderationDecisions: decisions.map(({ moderatorId: _moderatorId, ...entry }) => entry),
    // The reason describes the affected user.
    actionsAsModerator: actions.map(({ userId: _userId, reason: _reason, ...entry }) => entry),
  };
}

async function readTechnicalRecords(db: Firestore, userId: string): Promise<Sections> {
  const counters = await readMatches(getRateLimitCollection(db).where('subjectId', '==', userId));
  return {
    deviceTokens: await readMatches(queryDeviceTokens(db, userId)),
    requestCounters: counters.map((counter) => ({ ...counter, expiresAt: counter.expiresAt.toDate() })),
    visitReceipts: await readMatches(getVisitReceiptCollection(db).where('userId', '==', userId)),
  };
}

async function readMatches<Model extends DocumentData>(query: Query<Model>): Promise<Model[]> {
  return (await query.get()).docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

/** For documents that hold only a shop's id, which tells a reader nothing. */
async function readWithShopNames<Model extends { shopId: string }>(query: Query<Model>): Promise<object[]> {
  const documents = await readMatches(query);
  const shopIds = [...new Set(documents.map(({ shopId }) => shopId))];
  const shops = await Promise.all(shopIds.map((shopId) => getShopCollection(query.firestore).doc(shopId).get()));
  const nameByShopId = new Map(shops.map((shop) => [shop.id, shop.data()?.name]));
  return documents.map((document) => ({ ...document, shopName: nameByShopId.get(document.shopId) }));
}
