import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../layout/Screen';
import { GuestState } from '../states/GuestState';

export function FriendsGuestScreen({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={header}>
      <GuestState artwork="plate" icon={Users} title={t('friends.guest.title')} message={t('friends.guest.message')} />
    </Screen>
  );
}
