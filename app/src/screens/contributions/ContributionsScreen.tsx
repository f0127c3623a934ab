import type { ReactNode } from 'react';

export function ContributionsScreen(): ReactNode {
  return null;
}
