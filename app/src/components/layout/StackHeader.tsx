import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../routes';
import { SIZES, SPACING } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Column } from './Column';
import { Row } from './Row';

interface StackHeaderProps {
  title?: string;
  /** `close` is for forms that slide in from the bottom. */
  dismissal?: 'back' | 'close';
  /** Icon buttons at the end. */
  children?: ReactNode;
}

export function StackHeader({ title, dismissal = 'back', children }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Row gap="sm" style={styles.header}>
      <IconButton
        icon={dismissal === 'back' ? ChevronLeft : X}
        label={t(`common.actions.${dismissal}`)}
        onPress={() => navigation.goBack()}
      />
      <Column isFlexible>
        {title ? (
          <AppText role="heading" variant="bodyStrong" isCentered numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
      </Column>
      <Row gap="sm" style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  actions: { minWidth: SIZES.touchTarget },
});
