import type { User } from '@drehpunkt/domain';
import { useStackNavigation } from '../routes';
import { getCurrentUser } from './sessionStore';

type UserAction = (user: User) => void;

let interruptedAction: UserAction | undefined;

/** Returns a function that runs `action` at once for a user, and after a successful sign-in for a guest. */
export function useRequireSignIn(): (action?: UserAction) => void {
  const navigation = useStackNavigation();

  return (action) => {
    const user = getCurrentUser();
    if (user) {
      action?.(user);
      return;
    }
    setInterruptedAction(action);
    navigation.navigate('SignInEmail');
  };
}

function setInterruptedAction(action: UserAction | undefined): void {
  interruptedAction = action;
}

export function resumeInterruptedAction(user: User): void {
  interruptedAction?.(user);
  setInterruptedAction(undefined);
}
