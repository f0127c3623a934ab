import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Row } from '../../components/layout/Row';
import { useBottomInset } from '../../components/layout/useBottomInset';
import { useIsNarrowWindow } from '../../components/layout/useIsNarrowWindow';
import { showErrorToast } from '../../components/overlays/toastStore';
import { useStackNavigation } from '../../routes';
import { useServices } from '../../services/appServices';
import { useRequireSignIn } from '../../session/useRequireSignIn';
import { createStylesHook, SPACING } from '../../theme';
import type { ShopDetail } from './useShopDetail';

export function ShopFooter({ detail }: { detail: ShopDetail }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { system } = useServices();
  const navigation = useStackNavigation();
  const requireSignIn = useRequireSignIn();
  const bottomInset = useBottomInset();
  const hasIcons = !useIsNarrowWindow();
  const { summary, shop, status, isOwner } = detail;
  const shopId = summary.id;

  function openVisitForm(): void {
    requireSignIn((user) => {
      // A guest may have signed in as the owner, for whom this screen then explains the refusal.
      if (user.id !== shop?.ownerId) navigation.navigate('LogVisit', { shopId });
    });
  }

  const primaryAction = isOwner
    ? { icon: Store, label: t('shop.actions.manage'), onPress: () => navigation.navigate('OwnerDashboard', { shopId }) }
    : { icon: Plus, label: t('shop.actions.logVisit'), onPress: openVisitForm };

  return (
    <Row gap="sm" align="stretch" isWrapping style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>
      <Button
        variant="secondary"
        icon={hasIcons ? Navigation : undefined}
        label={t('shop.actions.directions')}
        onPress={() => system.openDirections(summary, summary.name).catch(showErrorToast)}
        style={styles.directions}
      />
      {status === 'active' && (
        <Button {...primaryAction} icon={hasIcons ? primaryAction.icon : undefined} style={styles.primary} />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.border },
  directions: { flexGrow: 1 },
  primary: { flexGrow: 20, flexBasis: 130 },
}));
