import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '../../session/useRequireSignIn';
import { Button } from '../controls/Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** `title` and `message` say what signing in gives on this screen. */
export function GuestState(props: Omit<EmptyStateProps, 'children'>): ReactNode {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();

  return (
    <EmptyState {...props}>
      <Button label={t('common.actions.signIn')} onPress={() => requireSignIn()} />
    </EmptyState>
  );
}
