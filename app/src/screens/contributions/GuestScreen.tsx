import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { GuestState } from '../../components/states/GuestState';

export function GuestScreen({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={header}>
      <GuestState
        artwork="box"
        icon={HandHeart}
        title={t('contributions.guest.title')}
        message={t('contributions.guest.message')}
      />
    </Screen>
  );
}
