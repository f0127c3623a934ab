import type { ReactNode } from 'react';

export function OwnerMenuScreen(): ReactNode {
  return null;
}
