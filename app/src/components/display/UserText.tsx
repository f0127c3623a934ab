import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

/** Prose that a user wrote. It sets its own direction, or a German sentence in an Arabic layout starts with its period. */
export function UserText(props: Omit<AppTextProps, 'style'>): ReactNode {
  return <AppText {...props} style={styles.text} />;
}

const styles = StyleSheet.create({
  text: { writingDirection: 'auto' },
});
