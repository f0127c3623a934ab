import { computeDistanceMeters, type Coordinates } from '@drehpunkt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationStore } from '../../catalog/locationStore';
import { getMapCenter, useMapStore } from '../../catalog/mapStore';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBackHandler } from '../../components/overlays/useBackHandler';
import { GuestScreen } from '../../components/states/GuestScreen';
import type { StackScreenProps } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { DetailsStep } from './addShop/DetailsStep';
import { DuplicateCheck } from './addShop/DuplicateCheck';
import { PositionStep } from './addShop/PositionStep';
import { useAddShopForm } from './addShop/useAddShopForm';

/** About 110 km. The centre of a map that shows more is no useful place to start at street level. */
const OVERVIEW_HEIGHT_DEGREES = 1;

function isOverviewCenter(position: Coordinates): boolean {
  const { north, south } = useMapStore.getState().visibleBounds;
  return north - south > OVERVIEW_HEIGHT_DEGREES && computeDistanceMeters(position, getMapCenter()) === 0;
}

function getInitialPosition(requested: Coordinates | undefined): Coordinates | null {
  return requested && !isOverviewCenter(requested) ? requested : useLocationStore.getState().position;
}

export function AddShopScreen({ route }: StackScreenProps<'AddShop'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  // The form outlives the steps, so that moving the pin keeps the input.
  const addShopForm = useAddShopForm();
  const [position, setPosition] = useState(() => getInitialPosition(route.params?.position));
  const [isPositionConfirmed, setIsPositionConfirmed] = useState(false);

  function confirmPosition(pinPosition: Coordinates): void {
    setPosition(pinPosition);
    setIsPositionConfirmed(true);
  }

  function movePin(): void {
    if (addShopForm.mutation.isPending) return;
    addShopForm.mutation.reset();
    setIsPositionConfirmed(false);
  }

  useBackHandler(isPositionConfirmed, movePin);

  const header = <StackHeader dismissal="close" title={t('map.addShop')} />;
  if (!user) return <GuestScreen feature="contributions" header={header} />;
  if (!position || !isPositionConfirmed) {
    return <PositionStep header={header} initialPosition={position} onConfirm={confirmPosition} />;
  }
  return (
    <DuplicateCheck header={header} position={position} onMovePin={movePin}>
      <DetailsStep header={header} position={position} onMovePin={movePin} {...addShopForm} />
    </DuplicateCheck>
  );
}
