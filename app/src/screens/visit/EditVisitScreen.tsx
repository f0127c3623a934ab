import type { ReactNode } from 'react';

export function EditVisitScreen(): ReactNode {
  return null;
}
