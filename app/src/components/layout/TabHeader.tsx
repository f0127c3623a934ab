import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from '../display/AppText';
import { Column } from './Column';
import { Row } from './Row';

interface TabHeaderProps {
  title: string;
  overline?: string;
  /** Icon buttons at the end. */
  children?: ReactNode;
}

export function TabHeader({ title, overline, children }: TabHeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.header}>
      <Column isFlexible>
        {overline ? (
          <AppText variant="overline" color="accentText">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 66, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
