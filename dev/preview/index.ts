// Must come first: libraries read I18nManager when they are imported.
import './reactNativePolyfills';
import { registerRootComponent } from 'expo';
import { PreviewApp } from './PreviewApp';

registerRootComponent(PreviewApp);
