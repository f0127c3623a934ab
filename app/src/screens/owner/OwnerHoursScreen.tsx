import type { ReactNode } from 'react';

export function OwnerHoursScreen(): ReactNode {
  return null;
}
