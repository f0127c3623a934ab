import type { ReactNode } from 'react';

export function LogVisitScreen(): ReactNode {
  return null;
}
