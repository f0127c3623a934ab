import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { AppServices } from '../services/appServices';
import { App } from './App';

export function registerApp(services: AppServices): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
