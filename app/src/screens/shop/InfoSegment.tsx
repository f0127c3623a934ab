import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Column } from '../../components/layout/Column';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { useOpenIssueReport } from '../../components/shops/useOpenIssueReport';
import { useStackNavigation } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { useRequireSignIn } from '../../session/useRequireSignIn';
import { SPACING } from '../../theme';
import { ShopFacts } from './ShopFacts';
import { ShopNews } from './ShopNews';
import type { ShopDetail } from './useShopDetail';

export function InfoSegment({ detail }: { detail: ShopDetail }): ReactNode {
  const { t } = useTranslation();
  const { summary, shop } = detail;
  const isImported = shop && Object.values(shop.factSources).includes('import');

  return (
    <Column gap="lg" style={styles.segment}>
      <ShopNews shopId={summary.id} />
      <ShopFacts detail={detail} />
      <ShopActions detail={detail} />
      {isImported && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('shop.info.attribution')}
        </AppText>
      )}
    </Column>
  );
}

function ShopActions({ detail }: { detail: ShopDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const requireSignIn = useRequireSignIn();
  const openIssueReport = useOpenIssueReport();
  const isModerator = useCurrentUser()?.role === 'moderator';
  const isActive = detail.status === 'active';
  const shopId = detail.summary.id;
  if (!isActive && !isModerator) return null;

  return (
    <ListCard>
      {isActive && detail.shop?.ownerId === null && (
        <ListRow
          icon={Store}
          title={t('shop.actions.claim')}
          subtitle={t('shop.actions.claimHint')}
          onPress={() => requireSignIn(() => navigation.navigate('ClaimShop', { shopId }))}
        />
      )}
      {isActive && (
        <ListRow icon={Flag} title={t('shop.report.shop')} onPress={() => openIssueReport({ kind: 'shop', shopId })} />
      )}
      {isModerator && (
        <ListRow
          icon={ShieldCheck}
          title={t('shop.actions.moderate')}
          onPress={() => navigation.navigate('ModerateShop', { shopId })}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  segment: { marginTop: SPACING.sm },
});
