import type { ReactNode } from 'react';

export function ModerateShopScreen(): ReactNode {
  return null;
}
