import type { User } from '@drehpunkt/domain';
import { useStackNavigation, type StackParams } from '../../routes';
import { useServices } from '../../services/appServices';
import { setCurrentUser } from '../../session/sessionStore';
import { resumeInterruptedAction } from '../../session/useRequireSignIn';

const SIGN_IN_ROUTES: (keyof StackParams)[] = ['SignInEmail', 'SignInCode', 'CreateAccount'];

/** Returns a function that starts the session, closes the sign-in screens and resumes the interrupted action. */
export function useCompleteSignIn(): (user: User) => void {
  const navigation = useStackNavigation();
  const { system } = useServices();

  return (user) => {
    system.triggerHaptic('success');
    setCurrentUser(user);
    navigation.pop(navigation.getState().routes.filter((route) => SIGN_IN_ROUTES.includes(route.name)).length);
    resumeInterruptedAction(user);
  };
}
