import type { ReportTarget, ShopIssueReason } from '@drehpunkt/domain';
import { useStackNavigation } from '../../routes';
import { useRequireSignIn } from '../../session/useRequireSignIn';

/** Returns a function that opens the "Report issue" form, for a guest after signing in. */
export function useOpenIssueReport(): (target: ReportTarget, reason?: ShopIssueReason) => void {
  const navigation = useStackNavigation();
  const requireSignIn = useRequireSignIn();
  return (target, reason) => requireSignIn(() => navigation.navigate('ReportIssue', { target, reason }));
}
