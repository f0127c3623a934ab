import type { Category } from '@drehpunkt/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, RADII, SPACING } from '../../theme';
import { DishArtwork } from '../artwork/DishArtwork';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Column } from '../layout/Column';

export interface EmptyStateProps {
  artwork: Category;
  /** A badge on the artwork that names the topic. */
  icon?: LucideIcon;
  title: string;
  message: string;
  /** For a section of a screen or a sheet. */
  isCompact?: boolean;
  /** The actions that resolve the state. */
  children?: ReactNode;
}

export function EmptyState({ artwork, icon, title, message, isCompact, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" justify="center" style={styles.container}>
      <View style={[styles.circle, isCompact && styles.compactCircle]}>
        <DishArtwork category={artwork} size={isCompact ? 72 : 120} />
        {icon && (
          <View style={styles.badge}>
            <Icon icon={icon} size={isCompact ? 16 : 24} color="textInverse" />
          </View>
        )}
      </View>
      <AppText role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flexGrow: 1, paddingVertical: SPACING.lg },
  circle: { alignSelf: 'center', padding: SPACING.xl, borderRadius: RADII.pill, backgroundColor: colors.accentSubtle },
  compactCircle: { padding: SPACING.lg },
  badge: {
    position: 'absolute',
    end: 0,
    bottom: 0,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.surfaceInverse,
  },
  actions: { marginTop: SPACING.sm },
}));
