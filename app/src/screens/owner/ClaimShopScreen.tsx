import type { ReactNode } from 'react';

export function ClaimShopScreen(): ReactNode {
  return null;
}
