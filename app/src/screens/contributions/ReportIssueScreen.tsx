import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/layout/StackHeader';
import { GuestScreen } from '../../components/states/GuestScreen';
import type { StackScreenProps } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { ContentIssueForm } from './reportIssue/ContentIssueForm';
import { ShopIssueForm } from './reportIssue/ShopIssueForm';
import { ShopFormStates } from './ShopFormStates';

export function ReportIssueScreen({ route }: StackScreenProps<'ReportIssue'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { target, reason } = route.params;

  // A preselected reason comes from a button such as "Add hours", whose user does not think of it as a complaint.
  const title = t(reason ? 'contributions.report.editTitle' : 'shop.report.shop');
  const header = <StackHeader dismissal="close" title={title} />;
  if (!user) return <GuestScreen feature="contributions" header={header} />;
  if (target.kind !== 'shop' && target.kind !== 'price') return <ContentIssueForm header={header} target={target} />;

  const initialIssue = target.kind === 'price' ? 'price' : reason;
  return (
    <ShopFormStates header={header} shopId={target.shopId}>
      {(listing) => <ShopIssueForm header={header} target={target} initialIssue={initialIssue} listing={listing} />}
    </ShopFormStates>
  );
}
