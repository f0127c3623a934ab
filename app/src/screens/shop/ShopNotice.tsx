import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/display/Banner';
import type { ShopDetail } from './useShopDetail';

/** Explains why the current user cannot rate the shop. Renders nothing if they can. */
export function ShopNotice({ detail }: { detail: ShopDetail }): ReactNode {
  const { t } = useTranslation();

  if (detail.status === 'pending') {
    return (
      <Banner tone="accent" icon={Hourglass} title={t('common.shop.pending')} message={t('shop.notice.pending')} />
    );
  }
  if (detail.status === 'hidden') return <Banner tone="danger" icon={EyeOff} message={t('shop.notice.hidden')} />;
  if (detail.isOwner)
    return <Banner icon={Store} title={t('shop.notice.ownerTitle')} message={t('shop.notice.owner')} />;
  return null;
}
