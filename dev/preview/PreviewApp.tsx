import { App } from '@drehpunkt/app/src/shell/App';
import { Suspense, use, type ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { applyLaunchOptions } from './launchOptions';
import { previewServices } from './previewServices';

const appPropsPromise = applyLaunchOptions(previewServices);

/** react-native-web resolves start and end from the nearest `dir` attribute. */
const directionProps = { dir: I18nManager.isRTL ? 'rtl' : 'ltr' };

function LaunchedApp(): ReactNode {
  return <App {...use(appPropsPromise)} />;
}

export function PreviewApp(): ReactNode {
  return (
    <View {...directionProps} style={StyleSheet.absoluteFill}>
      <Suspense>
        <LaunchedApp />
      </Suspense>
    </View>
  );
}
