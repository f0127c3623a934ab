import type { ReactNode } from 'react';

export function VisitSavedScreen(): ReactNode {
  return null;
}
