import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockAction } from '../../components/friends/useBlockAction';
import type { SheetAction } from '../../components/overlays/ActionSheet';
import { OverflowMenu } from '../../components/overlays/OverflowMenu';
import { useOpenIssueReport } from '../../components/shops/useOpenIssueReport';

interface UserMenuProps {
  /** A friend or the sender of a request. */
  userId: string;
  name: string;
  extraActions?: SheetAction[];
}

export function UserMenu({ userId, name, extraActions = [] }: UserMenuProps): ReactNode {
  const { t } = useTranslation();
  const openIssueReport = useOpenIssueReport();
  const reportAction = {
    icon: Flag,
    label: t('friends.report'),
    onPress: () => openIssueReport({ kind: 'user', userId }),
  };
  const blockAction = useBlockAction('blockUser', { userId }, name);
  return <OverflowMenu title={name} actions={[...extraActions, reportAction, blockAction]} />;
}
