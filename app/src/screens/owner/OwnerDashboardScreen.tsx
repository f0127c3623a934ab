import type { ReactNode } from 'react';

export function OwnerDashboardScreen(): ReactNode {
  return null;
}
