import type { ReactNode } from 'react';

export function AddShopScreen(): ReactNode {
  return null;
}
