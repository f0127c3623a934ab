import { ACHIEVEMENTS, type AchievementCode } from '@drehpunkt/domain';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../api/profiles';
import { useCurrentUser } from '../../session/sessionStore';
import { ThemeProvider, useTheme } from '../../theme';
import { AppText } from '../display/AppText';
import { HighlightedText } from '../display/HighlightedText';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { AchievementBadge } from './AchievementBadge';
import { AchievementDescription } from './AchievementDescription';
import { CelebrationBackdrop, CelebrationBadge } from './CelebrationArtwork';
import { NextAchievementCard } from './NextAchievementCard';

interface AchievementCelebrationProps {
  /** What the current user has just earned. The first one is featured. */
  codes: AchievementCode[];
  footer: ReactNode;
  children?: ReactNode;
}

/** A whole screen, dark in both color schemes. */
export function AchievementCelebration({ codes, footer, children }: AchievementCelebrationProps): ReactNode {
  const { language } = useTheme();
  const user = useCurrentUser();
  const isFocused = useIsFocused();

  return (
    <ThemeProvider colorScheme="dark" language={language}>
      {isFocused && <StatusBar style="light" />}
      <Screen header={<CelebrationBackdrop />} footer={footer}>
        {children}
        {user && <CelebrationContent userId={user.id} codes={codes} />}
      </Screen>
    </ThemeProvider>
  );
}

function CelebrationContent({ userId, codes }: { userId: string; codes: AchievementCode[] }): ReactNode {
  const { t } = useTranslation();
  const { data } = useProfile(userId);
  const [featuredCode, ...otherCodes] = codes;
  if (!featuredCode) return null;

  // A cached profile that predates `codes` would propose one of them as the next achievement.
  const profile = codes.every((code) => data?.achievementCodes.includes(code)) ? data : undefined;
  const fraction =
    profile && t('achievements.fraction', { value: profile.achievementCodes.length, total: ACHIEVEMENTS.length });

  return (
    <Column gap="lg" justify="center" style={styles.content}>
      <CelebrationBadge code={featuredCode} />
      <Column gap="md" align="center">
        <AppText variant="overline" color="accentText" isCentered>
          {[t('achievements.newAchievement'), fraction].filter(Boolean).join(' · ')}
        </AppText>
        <HighlightedText role="heading" isCentered>
          {t(`achievements.titles.${featuredCode}`)}
        </HighlightedText>
        <AchievementDescription code={featuredCode} />
      </Column>
      {otherCodes.length > 0 && <OtherAchievements codes={otherCodes} />}
      {profile && <NextAchievementCard profile={profile} />}
    </Column>
  );
}

function OtherAchievements({ codes }: { codes: AchievementCode[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <AppText variant="overline" color="textMuted" isCentered>
        {t('achievements.alsoEarned')}
      </AppText>
      <Row gap="md" justify="center" isWrapping>
        {codes.map((code) => (
          <Row key={code} gap="xs">
            <AchievementBadge code={code} isEarned size={40} />
            <AppText variant="label">{t(`achievements.titles.${code}`)}</AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
