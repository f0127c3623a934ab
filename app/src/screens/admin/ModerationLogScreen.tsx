import type { ReactNode } from 'react';

export function ModerationLogScreen(): ReactNode {
  return null;
}
