import type { ReactNode } from 'react';

export function OwnerFactsScreen(): ReactNode {
  return null;
}
