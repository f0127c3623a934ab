import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { useStackNavigation } from '../../routes';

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
