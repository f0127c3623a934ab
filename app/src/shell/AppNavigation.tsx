import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { ConfirmationHost } from '../components/overlays/ConfirmationHost';
import { ModalProvider } from '../components/overlays/ModalProvider';
import { ToastHost } from '../components/overlays/ToastHost';
import { useServices } from '../services/appServices';
import { useTheme } from '../theme';
import { BackgroundTasks } from './BackgroundTasks';
import { createLinkingOptions } from './linking';
import { StackNavigator } from './StackNavigator';

export interface AppNavigationProps {
  /** Takes precedence over the link that opened the app. */
  initialState?: InitialState;
}

export function AppNavigation({ initialState }: AppNavigationProps): ReactNode {
  const services = useServices();
  const { colors, colorScheme, isRtl } = useTheme();
  const linking = useMemo(() => createLinkingOptions(services), [services]);
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface, text: colors.textPrimary },
  };

  return (
    <NavigationContainer
      linking={linking}
      initialState={initialState}
      theme={navigationTheme}
      direction={isRtl ? 'rtl' : 'ltr'}
    >
      <ModalProvider>
        <StackNavigator />
        <BackgroundTasks />
        <ConfirmationHost />
      </ModalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
