import type { Visit } from '@drehpunkt/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { FriendAvatars } from '../../components/friends/FriendAvatars';
import { createStylesHook, RADII, SIZES, SPACING } from '../../theme';

/** Floats over the top of the list. */
export function NewVisitsButton({ visits, onPress }: { visits: Visit[]; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (visits.length === 0) return null;

  return (
    <Touchable aria-live="polite" onPress={onPress} style={styles.button}>
      <FriendAvatars friendIds={visits.map((visit) => visit.userId)} />
      <AppText variant="label" color="textOnAccent">
        {t('feed.newVisits', { count: visits.length })}
      </AppText>
      <Icon icon={ArrowUp} size={16} color="textOnAccent" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, elevation }) => ({
  button: {
    ...elevation.floating,
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    maxWidth: '90%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
