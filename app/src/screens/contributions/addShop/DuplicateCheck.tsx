import { LIMITS, type Coordinates } from '@drehpunkt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearbyShops } from '../../../api/nearbyShops';
import { Button } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ShopRow } from '../../../components/shops/ShopRow';
import { PendingScreen } from '../../../components/states/PendingScreen';
import { useStackNavigation } from '../../../routes';
import { FormIntro } from '../FormIntro';
import { PositionPreview } from './PositionPreview';

interface DuplicateCheckProps {
  header: ReactNode;
  position: Coordinates;
  onMovePin: () => void;
  children: ReactNode;
}

/** Renders `children` if no active shop lies near `position`, or once the user has dismissed the warning. */
export function DuplicateCheck({ header, position, onMovePin, children }: DuplicateCheckProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useNearbyShops(position, LIMITS.duplicateShopRadiusMeters);
  const nearbyShops = query.data;
  const [isDismissed, setIsDismissed] = useState(false);

  if (!nearbyShops) return <PendingScreen header={header} queries={[query]} />;
  if (nearbyShops.length === 0 || isDismissed) return children;

  const footer = (
    <Button variant="secondary" label={t('contributions.duplicate.dismiss')} onPress={() => setIsDismissed(true)} />
  );
  return (
    <Screen header={header} footer={footer}>
      <FormIntro title={t('contributions.duplicate.title')} message={t('contributions.duplicate.message', LIMITS)} />
      {nearbyShops.map(({ shop, distanceMeters }) => (
        <Touchable key={shop.id} onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}>
          <Card>
            <ShopRow shop={shop} distanceMeters={distanceMeters} />
          </Card>
        </Touchable>
      ))}
      <PositionPreview position={position} nearbyShops={nearbyShops} onMovePin={onMovePin} />
    </Screen>
  );
}
