import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { GuestState } from '../../components/states/GuestState';
import { useStackNavigation } from '../../routes';

export function GuestProfile({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={header}>
      <GuestState artwork="doner" icon={Trophy} title={t('profile.guest.title')} message={t('profile.guest.message')} />
    </Screen>
  );
}

export function NoVisitsState({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <EmptyState
      artwork="durum"
      title={t('profile.empty.title')}
      message={t('profile.empty.message')}
      isCompact={isCompact}
    >
      <Button label={t('profile.empty.action')} onPress={() => navigation.popTo('Tabs', { screen: 'Map' })} />
    </EmptyState>
  );
}
