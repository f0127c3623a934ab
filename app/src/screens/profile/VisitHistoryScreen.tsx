import type { ReactNode } from 'react';

export function VisitHistoryScreen(): ReactNode {
  return null;
}
