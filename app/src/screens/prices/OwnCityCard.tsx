import { findNearbyShops, sortShops, type Coordinates } from '@drehpunkt/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserPosition } from '../../catalog/locationStore';
import { useShopsNear } from '../../catalog/useCatalog';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';

const SEARCH_RADIUS_METERS = 10_000;

interface OwnCityCardProps {
  onOpenArea: (areaId: string) => void;
}

/** Renders nothing without a position or a shop nearby. */
export function OwnCityCard({ onOpenArea }: OwnCityCardProps): ReactNode {
  const position = useUserPosition();
  return position && <NearestCityCard position={position} onOpenArea={onOpenArea} />;
}

/** The municipal boundaries exist on the server only, so the user's city is that of the nearest shop. */
function NearestCityCard({ position, onOpenArea }: OwnCityCardProps & { position: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const { data: shops } = useShopsNear(position, SEARCH_RADIUS_METERS);
  const nearestShop = useMemo(
    () => sortShops(findNearbyShops(shops ?? [], position, SEARCH_RADIUS_METERS), 'distance')[0]?.shop,
    [shops, position],
  );
  if (!nearestShop) return null;

  return (
    <ListCard>
      <ListRow
        icon={LocateFixed}
        title={nearestShop.city}
        subtitle={t('prices.ownCity')}
        onPress={() => onOpenArea(nearestShop.municipalityKey)}
      />
    </ListCard>
  );
}
