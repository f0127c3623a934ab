import { findExpiringPrices } from '@drehpunkt/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenuItems } from '../../../api/shops';
import { useNow } from '../../../catalog/useNow';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { ConfirmPricesButton } from '../menu/ConfirmPricesButton';

export function ExpiringPricesCard({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const expiringPrices = findExpiringPrices(useMenuItems(shopId).data ?? [], useNow());
  if (!expiringPrices) return null;

  const deadline = t('owner.dashboard.inDays', { count: expiringPrices.remainingDayCount });
  return (
    <Card gap="sm">
      <Row gap="sm">
        <Icon icon={TriangleAlert} />
        <AppText variant="bodyStrong">
          {t('owner.dashboard.expiringPrices', { count: expiringPrices.priceCount, deadline })}
        </AppText>
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t('owner.dashboard.expiryHint')}
      </AppText>
      <ConfirmPricesButton shopId={shopId} />
    </Card>
  );
}
