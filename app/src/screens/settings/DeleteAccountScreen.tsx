import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/display/AppText';
import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { GuestScreen } from '../../components/states/GuestScreen';
import { useCurrentUser } from '../../session/sessionStore';
import { DeleteAccountForm } from './DeleteAccountForm';
import { DeletionSummary } from './DeletionSummary';
import { useAccountDeletion } from './useAccountDeletion';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const deletion = useAccountDeletion();
  const header = <StackHeader title={t('settings.deleteAccount')} />;

  if (!user && !deletion.isDeleting) return <GuestScreen feature="profile" header={header} />;
  return (
    <Screen header={header} footer={<DeleteAccountForm deletion={deletion} />}>
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {t('settings.deletion.title')}
        </AppText>
        <AppText color="textSecondary">{t('settings.deletion.message')}</AppText>
      </Column>
      <DeletionSummary />
      <AppText variant="caption" color="textSecondary">
        {t('settings.deletion.exportHint')}
      </AppText>
    </Screen>
  );
}
