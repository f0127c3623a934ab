import type { ReactNode } from 'react';

export function ReportMenuItemScreen(): ReactNode {
  return null;
}
