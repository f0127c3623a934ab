import type { ReactNode } from 'react';

export function OwnerOffersScreen(): ReactNode {
  return null;
}
