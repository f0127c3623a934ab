import Ban from 'lucide-react-native/icons/ban';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { useStackNavigation } from '../../routes';
import { ActionRow } from './ActionRow';
import { ExportRow } from './ExportRow';
import { useSignOut } from './useSignOut';

export function AccountSection({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Section variant="overline" title={t('settings.account')}>
      <ListCard>
        <ListRow
          icon={Ban}
          tone="neutral"
          title={t('settings.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ExportRow />
        <SignOutRow userId={userId} />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('settings.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </Section>
  );
}

function SignOutRow({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { signOut, isSigningOut } = useSignOut(userId);

  return <ActionRow icon={LogOut} title={t('settings.signOut.action')} isPending={isSigningOut} onPress={signOut} />;
}
