import type { GetOwnShopReportsRequest, OwnShopReports, User } from '@drehpunkt/domain';
import type { ServiceContext } from '../context';
import { getFactVoteCollection } from './factVotes';
import { queryRecentOwnReports } from './reportPrice';

export async function getOwnShopReports(
  context: ServiceContext,
  user: User,
  { shopId }: GetOwnShopReportsRequest,
): Promise<OwnShopReports> {
  const [vote, priceReports] = await Promise.all([
    getFactVoteCollection(context.db, shopId).doc(user.id).get(),
    queryRecentOwnReports(context, shopId, user.id).get(),
  ]);
  return {
    factAnswers: vote.data()?.answers ?? {},
    recentlyPricedItemIds: priceReports.docs.map((snapshot) => snapshot.data().menuItemId),
  };
}
