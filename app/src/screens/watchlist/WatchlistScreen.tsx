import type { ReactNode } from 'react';

export function WatchlistScreen(): ReactNode {
  return null;
}
