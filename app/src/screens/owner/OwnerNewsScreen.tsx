import type { ReactNode } from 'react';

export function OwnerNewsScreen(): ReactNode {
  return null;
}
