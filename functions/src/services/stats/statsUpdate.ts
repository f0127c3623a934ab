import {
  createEmptyUserStats,
  listNewAchievementCodes,
  summarizeStats,
  type AchievementCode,
  type UserStats,
} from '@drehpunkt/domain';
import { getProfileCollection } from '../collections';
import type { TransactionScope } from '../transactionScope';
import { getAchievementCollection, getUserStatsCollection } from './statsCollections';

interface StatsUpdate {
  earnedAchievementCodes: AchievementCode[];
  /** Writes stats, profile and achievements, so it must follow the transaction's last read. */
  writeChanges(): void;
}

/** Applies `updateStats` and awards what the result earns. It writes nothing for a deleted account. */
export async function prepareStatsUpdate(
  { db, transaction, now }: TransactionScope,
  userId: string,
  updateStats: (stats: UserStats) => UserStats,
): Promise<StatsUpdate> {
  const statsReference = getUserStatsCollection(db).doc(userId);
  const profileReference = getProfileCollection(db).doc(userId);
  const [statsSnapshot, profileSnapshot] = await Promise.all([
    transaction.get(statsReference),
    transaction.get(profileReference),
  ]);

  const stats = updateStats(statsSnapshot.data() ?? createEmptyUserStats(userId));
  const profileStats = summarizeStats(stats);
  const earnedAchievementCodes = listNewAchievementCodes(profileStats);
  const achievementCodes = [...stats.achievementCodes, ...earnedAchievementCodes];

  function writeChanges(): void {
    if (!profileSnapshot.exists) return;
    transaction.set(statsReference, { ...stats, achievementCodes });
    transaction.update(profileReference, { ...profileStats, achievementCodes });
    for (const code of earnedAchievementCodes) {
      transaction.set(getAchievementCollection(db, userId).doc(code), { userId, code, earnedAtMs: now.getTime() });
    }
  }

  return { earnedAchievementCodes, writeChanges };
}

/** Counts an approved shop or menu item towards the achievements of its author. */
export function prepareApprovalCount(
  scope: TransactionScope,
  userId: string,
  counter: 'approvedShopCount' | 'approvedMenuItemCount',
): Promise<StatsUpdate> {
  return prepareStatsUpdate(scope, userId, (stats) => ({ ...stats, [counter]: stats[counter] + 1 }));
}
