import type { ReactNode } from 'react';

export function LegalScreen(): ReactNode {
  return null;
}
