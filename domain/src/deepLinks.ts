export const DEEP_LINK_PREFIX = 'drehpunkt://';

export const FEED_LINK = `${DEEP_LINK_PREFIX}feed`;
export const FRIEND_REQUESTS_LINK = `${DEEP_LINK_PREFIX}friends?section=requests`;

export function createShopLink(shopId: string): string {
  return `${DEEP_LINK_PREFIX}shops/${shopId}`;
}

export function createPriceAreaLink(areaId: string): string {
  return `${DEEP_LINK_PREFIX}prices?areaId=${areaId}`;
}

export function createFriendProfileLink(userId: string): string {
  return `${DEEP_LINK_PREFIX}friends/${userId}`;
}

export function createInviteLink(handle: string): string {
  return `${DEEP_LINK_PREFIX}friends?handle=${handle}`;
}
