import type { QueryKey } from '@tanstack/react-query';

/** Invalidating the key without `parts` refreshes everything shown about the shop. */
export function createShopKey(shopId: string, ...parts: unknown[]): QueryKey {
  return ['shop', shopId, ...parts];
}

/** Invalidating the key without `parts` refreshes everything shown about the user. */
export function createUserKey(userId: string, ...parts: unknown[]): QueryKey {
  return ['user', userId, ...parts];
}
