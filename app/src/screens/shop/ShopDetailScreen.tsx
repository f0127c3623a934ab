import type { ReactNode } from 'react';

export function ShopDetailScreen(): ReactNode {
  return null;
}
