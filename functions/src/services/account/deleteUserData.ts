import { FirebaseAuthError } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { queryDeviceTokens } from '../../integrations/deviceTokens';
import { getProfileCollection } from '../collections';
import type { ServiceContext } from '../context';
import { getIssueReportCollection, getSubmissionCollection } from '../contributions/contributionDocuments';
import { deleteUserFactVotes } from '../facts/factVotes';
import { deleteUserRelationships } from '../friends/userRelationships';
import { deletePhotos } from '../media/deletePhotos';
import { getPhotoCollection } from '../media/photoDocuments';
import { getModerationLogCollection } from '../moderation/moderationLog';
import { rejectMenuItem, rejectShop } from '../moderation/submissionDecisions';
import { getDeliveryCollection } from '../notifications/deliverNotification';
import { getWatchItemCollection } from '../notifications/watchItems';
import { getClaimCollection } from '../owner/claims';
import { removeShopOwner } from '../owner/removeShopOwner';
import { deleteMatches, updateMatches } from '../queryWrites';
import { getRateLimitCollection } from '../rateLimits';
import { getAchievementCollection, getUserStatsCollection } from '../stats/statsCollections';
import { runInTransaction } from '../transactionScope';
import { deleteUserVisits } from '../visits/deleteUserVisits';
import { getVisitReceiptCollection } from '../visits/visitDocuments';
import { listOwnedShopIds } from './ownedShopIds';

/** Of a random user id. The prefix sorts directly before the id, so a delivery resumes at the same recipient. */
const CURSOR_PREFIX_LENGTH = 8;

/** Every step is idempotent and finds its remaining work by query, so a failed call is simply repeated. */
export async function deleteUserData(context: ServiceContext, userId: string): Promise<void> {
  await deleteUserRelationships(context, userId);
  await deleteProfile(context, userId);
  await deleteContributions(context, userId);
  await releaseOwnedShops(context, userId);
  await deleteUserVisits(context, userId);
  await deleteUserFactVotes(context, userId);
  await deletePrivateRecords(context, userId);
  await anonymizeModerationLog(context, userId);
  await anonymizeNotificationDeliveries(context, userId);
  // Other services come last, so that their outage keeps nothing else in Firestore.
  await deleteUserPhotos(context, userId);
  await deleteAuthUser(context, userId);
}

/** The profile goes first, because stats and achievements are written only while it exists. */
async function deleteProfile({ db }: ServiceContext, userId: string): Promise<void> {
  await getProfileCollection(db).doc(userId).delete();
  await getUserStatsCollection(db).doc(userId).delete();
  await deleteMatches(getAchievementCollection(db, userId));
}

async function deleteContributions(context: ServiceContext, userId: string): Promise<void> {
  const { db } = context;
  const submissions = await getSubmissionCollection(db).where('userId', '==', userId).select().get();
  for (const { id } of submissions.docs) await deleteSubmission(context, id);

  await deleteMatches(getClaimCollection(db).where('userId', '==', userId));
  await deleteMatches(getIssueReportCollection(db).where('userId', '==', userId));
  await deleteMatches(getIssueReportCollection(db).where('target.userId', '==', userId));
}

/** A pending shop or menu item goes with its submission; an approved one stays. */
function deleteSubmission(context: ServiceContext, submissionId: string): Promise<void> {
  return runInTransaction(context, async (scope) => {
    const reference = getSubmissionCollection(scope.db).doc(submissionId);
    const submission = (await scope.transaction.get(reference)).data();
    scope.transaction.delete(reference);
    if (submission?.status !== 'pending') return;

    if (submission.kind === 'shop') rejectShop(scope, submission);
    else rejectMenuItem(scope, submission);
  });
}

async function releaseOwnedShops(context: ServiceContext, userId: string): Promise<void> {
  for (const shopId of await listOwnedShopIds(context.db, userId)) await removeShopOwner(context, shopId, userId);
}

async function deletePrivateRecords({ db }: ServiceContext, userId: string): Promise<void> {
  await deleteMatches(getWatchItemCollection(db, userId));
  await deleteMatches(queryDeviceTokens(db, userId));
  await deleteMatches(getVisitReceiptCollection(db).where('userId', '==', userId));
  await deleteMatches(getRateLimitCollection(db).where('subjectId', '==', userId));
}

async function anonymizeModerationLog({ db }: ServiceContext, userId: string): Promise<void> {
  const entries = getModerationLogCollection(db);
  await updateMatches(entries.where('userId', '==', userId), { userId: null, reason: '' });
  await updateMatches(entries.where('moderatorId', '==', userId), { moderatorId: null });
}

/** Deleting a record instead would make a retry of its task notify every recipient again. */
async function anonymizeNotificationDeliveries({ db }: ServiceContext, userId: string): Promise<void> {
  const deliveries = getDeliveryCollection(db);
  await updateMatches(deliveries.where('cursor', '==', userId), { cursor: userId.slice(0, CURSOR_PREFIX_LENGTH) });
  await updateMatches(deliveries.where('failedUserIds', 'array-contains', userId), {
    failedUserIds: FieldValue.arrayRemove(userId),
  });
}

async function deleteUserPhotos(context: ServiceContext, userId: string): Promise<void> {
  const { docs } = await getPhotoCollection(context.db).where('userId', '==', userId).select().get();
  const photoIds = docs.map(({ id }) => id);
  await deletePhotos(context, photoIds);
}

async function deleteAuthUser({ auth }: ServiceContext, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) throw error;
  }
}
