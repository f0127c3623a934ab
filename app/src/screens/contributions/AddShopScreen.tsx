import type { Coordinates } from '@drehpunkt/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationStore } from '../../catalog/locationStore';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBackHandler } from '../../components/overlays/useBackHandler';
import type { StackScreenProps } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { DetailsStep } from './addShop/DetailsStep';
import { DuplicateCheck } from './addShop/DuplicateCheck';
import { PositionStep } from './addShop/PositionStep';
import { useAddShopForm } from './addShop/useAddShopForm';
import { GuestScreen } from './GuestScreen';

export function AddShopScreen({ route }: StackScreenProps<'AddShop'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  // The form outlives the steps, so that moving the pin keeps the input.
  const addShopForm = useAddShopForm();
  const [position, setPosition] = useState(() => route.params?.position ?? useLocationStore.getState().position);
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

  useBackHandler(useIsFocused() && isPositionConfirmed, movePin);

  const header = <StackHeader dismissal="close" title={t('map.addShop')} />;
  if (!user) return <GuestScreen header={header} />;
  if (!position || !isPositionConfirmed) {
    return <PositionStep header={header} initialPosition={position} onConfirm={confirmPosition} />;
  }
  return (
    <DuplicateCheck header={header} position={position} onMovePin={movePin}>
      <DetailsStep header={header} position={position} onMovePin={movePin} {...addShopForm} />
    </DuplicateCheck>
  );
}
