import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { useFormSheet } from '../../components/forms/useFormSheet';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { GuestState } from '../../components/states/GuestState';
import { useStackNavigation } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import type { Prompt, PromptProps } from './prompts';
import { ReasonSheet } from './ReasonSheet';

/** Renders `children` and their reason sheet for a moderator, and a screen that explains the refusal for everyone else. */
export function ModeratorGuard({ children }: { children: (props: PromptProps) => ReactNode }): ReactNode {
  const user = useCurrentUser();
  const sheet = useFormSheet<Prompt>();
  if (user?.role !== 'moderator' || user.isSuspended) return <RefusalScreen />;

  return (
    <>
      {children({ openPrompt: sheet.openSheet })}
      {sheet.target && <ReasonSheet key={sheet.openCount} {...sheet.visibility} prompt={sheet.target} />}
    </>
  );
}

function RefusalScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  const stateProps = { artwork: 'box', icon: Shield, title: t('admin.access.title') } as const;

  return (
    <Screen header={<StackHeader title={t('admin.title')} />}>
      {user ? (
        <EmptyState {...stateProps} message={t(user.isSuspended ? 'errors.account-suspended' : 'admin.access.user')}>
          <Button label={t('shop.missing.action')} onPress={() => navigation.popTo('Tabs', { screen: 'Map' })} />
        </EmptyState>
      ) : (
        <GuestState {...stateProps} message={t('admin.access.guest')} />
      )}
    </Screen>
  );
}
