import { ACHIEVEMENTS, type AchievementCode } from '@drehpunkt/domain';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useProfile } from '../../api/profiles';
import { joinDetails } from '../../i18n/textFormat';
import { useCurrentUser } from '../../session/sessionStore';
import { ThemeProvider, useTheme } from '../../theme';
import { AppText } from '../display/AppText';
import { HighlightedText } from '../display/HighlightedText';
import { Column } from '../layout/Column';
import { Screen } from '../layout/Screen';
import { AchievementDescription } from './AchievementDescription';
import { CelebrationBackdrop, CelebrationBadge } from './CelebrationArtwork';
import { NextAchievementCard } from './NextAchievementCard';

/** In a shorter window, the next achievement would push the screen's action out of view. */
const MIN_HEIGHT_FOR_NEXT_ACHIEVEMENT_DP = 760;

interface AchievementCelebrationProps {
  /** What the current user has just earned. */
  code: AchievementCode;
  footer: ReactNode;
  children?: ReactNode;
}

/** A whole screen, dark in both color schemes. */
export function AchievementCelebration({ code, footer, children }: AchievementCelebrationProps): ReactNode {
  const { language } = useTheme();
  const user = useCurrentUser();
  const isFocused = useIsFocused();

  return (
    <ThemeProvider colorScheme="dark" language={language}>
      {isFocused && <StatusBar style="light" />}
      <Screen header={<CelebrationBackdrop />} footer={footer}>
        {user && <CelebrationContent userId={user.id} code={code} />}
        {children}
      </Screen>
    </ThemeProvider>
  );
}

function CelebrationContent({ userId, code }: { userId: string; code: AchievementCode }): ReactNode {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_NEXT_ACHIEVEMENT_DP;
  const { data } = useProfile(userId);
  // A cached profile that predates `code` would propose it as the next achievement.
  const profile = data?.achievementCodes.includes(code) ? data : undefined;
  const fraction =
    profile &&
    t('achievements.fraction', { value: profile.achievementCodes.indexOf(code) + 1, total: ACHIEVEMENTS.length });

  return (
    <Column gap="lg" justify="center" style={styles.content}>
      <CelebrationBadge code={code} />
      <Column gap="md" align="center">
        <AppText variant="overline" color="accentText" isCentered>
          {joinDetails([t('achievements.newAchievement'), fraction])}
        </AppText>
        <HighlightedText role="heading" isCentered>
          {t(`achievements.titles.${code}`)}
        </HighlightedText>
        <AchievementDescription code={code} />
      </Column>
      {profile && isTall && <NextAchievementCard profile={profile} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
