import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Logo } from '../../components/artwork/Logo';
import { AppText } from '../../components/display/AppText';
import { Column } from '../../components/layout/Column';
import { SPACING } from '../../theme';

export function AuthIntro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="md" style={styles.intro}>
      <Logo size={64} />
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: SPACING.sm },
});
