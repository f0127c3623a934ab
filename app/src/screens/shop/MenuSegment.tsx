import { getErrorCode } from '@drehpunkt/domain';
import Languages from 'lucide-react-native/icons/languages';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenuItems } from '../../api/shops';
import { AppText } from '../../components/display/AppText';
import { FactQuestions } from '../../components/facts/FactQuestions';
import { Column } from '../../components/layout/Column';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { LoadingState } from '../../components/states/LoadingState';
import { Skeleton } from '../../components/states/Skeleton';
import { useStackNavigation } from '../../routes';
import { useRequireSignIn } from '../../session/useRequireSignIn';
import { SIZES } from '../../theme';
import { MenuItems } from './MenuItems';
import { MenuPrice } from './MenuPrice';
import type { ShopDetail } from './useShopDetail';

export function MenuSegment({ detail }: { detail: ShopDetail }): ReactNode {
  return (
    <>
      <MenuContent detail={detail} />
      <FactQuestions shopId={detail.summary.id} />
      <MenuActions detail={detail} />
    </>
  );
}

/** Until the menu has loaded, the summary's döner price stands in for it. */
function MenuContent({ detail }: { detail: ShopDetail }): ReactNode {
  const { t } = useTranslation();
  const { id, priceCents, isPriceVerified } = detail.summary;
  const { data: menuItems, error, refetch } = useMenuItems(id);
  if (menuItems) return <MenuItems detail={detail} menuItems={menuItems} />;

  return (
    <Column>
      {priceCents !== null && (
        <ListRow
          title={t('common.categories.doner')}
          subtitle={t('shop.menu.cachedPrice')}
          trailing={<MenuPrice priceCents={priceCents} isVerified={isPriceVerified} />}
        />
      )}
      {!error && (
        <LoadingState>
          <Skeleton height={SIZES.button} />
          <Skeleton height={SIZES.button} />
        </LoadingState>
      )}
      {getErrorCode(error) === 'offline' ? (
        <AppText variant="caption" color="textMuted">
          {t('shop.menu.offline')}
        </AppText>
      ) : (
        <ErrorBanner error={error} onRetry={refetch} />
      )}
    </Column>
  );
}

function MenuActions({ detail }: { detail: ShopDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const requireSignIn = useRequireSignIn();
  const shopId = detail.summary.id;

  return (
    <ListCard>
      <ListRow
        icon={Languages}
        title={t('order.title')}
        subtitle={t('order.teaser')}
        onPress={() => navigation.navigate('OrderCard', { shopId })}
      />
      {detail.isOwner ? (
        <ListRow
          icon={Pencil}
          title={t('shop.menu.edit')}
          onPress={() => navigation.navigate('OwnerMenu', { shopId })}
        />
      ) : (
        <ListRow
          icon={ListPlus}
          title={t('shop.menu.reportItem')}
          subtitle={t('shop.menu.reportItemHint')}
          onPress={() => requireSignIn(() => navigation.navigate('ReportMenuItem', { shopId }))}
        />
      )}
    </ListCard>
  );
}
