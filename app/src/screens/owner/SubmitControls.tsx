import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import type { Action } from '../../components/controls/TextButton';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import type { MutationStatus } from './useOwnerMutation';

interface SubmitControlsProps extends Action {
  mutation: MutationStatus;
  variant?: 'secondary' | 'plain';
}

/** The button that starts a mutation, with the mutation's progress and error. */
export function SubmitControls({ mutation, ...buttonProps }: SubmitControlsProps): ReactNode {
  return (
    <>
      <ErrorBanner error={mutation.error} />
      <Button {...buttonProps} isLoading={mutation.isPending} />
    </>
  );
}
