import type { Shop } from '@drehpunkt/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getArtworkCategory } from '../../../components/artwork/artworkCategory';
import { Button } from '../../../components/controls/Button';
import { useOpenIssueReport } from '../../../components/shops/useOpenIssueReport';
import { EmptyState } from '../../../components/states/EmptyState';
import { useStackNavigation } from '../../../routes';

const ICONS = { pending: Hourglass, approved: BadgeCheck, alreadyClaimed: Store };

export type ClaimStatusName = keyof typeof ICONS;

export function ClaimStatus({ shop, status }: { shop: Shop; status: ClaimStatusName }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openIssueReport = useOpenIssueReport();
  const shopId = shop.id;

  const actions = {
    pending: { label: t('common.actions.done'), onPress: () => navigation.goBack() },
    approved: { label: t('shop.actions.manage'), onPress: () => navigation.replace('OwnerDashboard', { shopId }) },
    alreadyClaimed: { label: t('shop.report.shop'), onPress: () => openIssueReport({ kind: 'shop', shopId }, 'other') },
  };
  return (
    <EmptyState
      artwork={getArtworkCategory(shopId)}
      icon={ICONS[status]}
      title={t(`owner.claim.${status}.title`)}
      message={t(`owner.claim.${status}.message`, { name: shop.name })}
    >
      <Button {...actions[status]} />
    </EmptyState>
  );
}
