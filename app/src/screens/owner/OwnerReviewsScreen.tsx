import type { ReactNode } from 'react';

export function OwnerReviewsScreen(): ReactNode {
  return null;
}
