import type { ReactNode } from 'react';

export function AdminQueueScreen(): ReactNode {
  return null;
}
