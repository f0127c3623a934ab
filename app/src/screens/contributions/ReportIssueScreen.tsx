import type { ReactNode } from 'react';

export function ReportIssueScreen(): ReactNode {
  return null;
}
