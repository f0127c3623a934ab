import type { ReactNode } from 'react';

export function OrderCardScreen(): ReactNode {
  return null;
}
