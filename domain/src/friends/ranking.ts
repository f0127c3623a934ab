import { countRecentVisits, type Profile } from '../stats';

export interface RankingEntry {
  profile: Profile;
  /** Of the last 30 days. */
  visitCount: number;
  rank: number;
}

/** Most visits first. Equal counts share a rank and the following ranks are skipped: 1, 2, 2, 4. */
export function rankProfiles(profiles: Profile[], now: Date): RankingEntry[] {
  const entries = profiles
    .map((profile) => ({ profile, visitCount: countRecentVisits(profile, now) }))
    .sort(
      (first, second) =>
        second.visitCount - first.visitCount || (first.profile.handle < second.profile.handle ? -1 : 1),
    );
  const visitCounts = entries.map((entry) => entry.visitCount);
  return entries.map((entry) => ({ ...entry, rank: visitCounts.indexOf(entry.visitCount) + 1 }));
}
