import { countRecentVisits, getCurrentStreakWeeks, type Profile } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../catalog/useNow';
import { AppText } from '../../components/display/AppText';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useFormatters } from '../../i18n/formatters';
import { createStylesHook, MAX_FONT_SCALES, RADII, SPACING } from '../../theme';

interface Stat {
  label: string;
  /** `null` where the profile has no value. */
  getValue: (profile: Profile) => number | null;
  formatValue: (value: number) => string;
}

interface StatsComparisonProps {
  friendProfile: Profile;
  /** `undefined` until it has loaded. */
  ownProfile: Profile | undefined;
}

function useStats(): Stat[] {
  const { t } = useTranslation();
  const { formatCount, formatPrice, formatWholePrice } = useFormatters();
  const now = useNow();

  function createStat(label: string, getValue: Stat['getValue'], formatValue = formatCount): Stat {
    return { label, getValue, formatValue };
  }

  return [
    createStat(t('profile.stats.visits'), (profile) => profile.visitCount),
    createStat(t('friends.profile.recentVisits'), (profile) => countRecentVisits(profile, now)),
    createStat(t('friends.profile.streak'), (profile) => getCurrentStreakWeeks(profile, now)),
    createStat(t('friends.profile.shops'), (profile) => profile.metrics.shops),
    createStat(t('friends.profile.states'), (profile) => profile.states.length),
    createStat(t('profile.stats.spend'), (profile) => profile.spendCents, formatWholePrice),
    createStat(t('profile.stats.averagePrice'), (profile) => profile.averagePriceCents, formatPrice),
  ];
}

export function StatsComparison(profiles: StatsComparisonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stats = useStats();

  return (
    <Card gap="md">
      <Row gap="sm" aria-hidden>
        <View style={[styles.legendDot, styles.friendFill]} />
        <Column isFlexible>
          <AppText variant="label" numberOfLines={1}>
            {profiles.friendProfile.displayName}
          </AppText>
        </Column>
        <AppText variant="label">{t('friends.you')}</AppText>
        <View style={[styles.legendDot, styles.ownFill]} />
      </Row>
      {stats.map((stat) => (
        <StatRow key={stat.label} stat={stat} {...profiles} />
      ))}
    </Card>
  );
}

function StatRow({ stat, friendProfile, ownProfile }: StatsComparisonProps & { stat: Stat }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const friendValue = stat.getValue(friendProfile);
  const ownValue = ownProfile ? stat.getValue(ownProfile) : null;
  const [friendText, ownText] = [friendValue, ownValue].map((value) =>
    value === null ? '–' : stat.formatValue(value),
  );

  return (
    <Column
      gap="xs"
      accessible
      aria-label={`${stat.label}: ${friendProfile.displayName} ${friendText}, ${t('friends.you')} ${ownText}`}
    >
      <Row gap="sm">
        <Column align="flex-start" style={styles.value}>
          <AppText variant="figure" maxFontSizeMultiplier={MAX_FONT_SCALES.narrowCell}>
            {friendText}
          </AppText>
        </Column>
        <Column isFlexible>
          <AppText variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={MAX_FONT_SCALES.narrowCell}>
            {stat.label}
          </AppText>
        </Column>
        <Column align="flex-end" style={styles.value}>
          <AppText variant="figure" maxFontSizeMultiplier={MAX_FONT_SCALES.narrowCell}>
            {ownText}
          </AppText>
        </Column>
      </Row>
      <Row gap="xs">
        {friendValue ? <View style={[styles.bar, styles.friendFill, { flex: friendValue }]} /> : null}
        {ownValue ? <View style={[styles.bar, styles.ownFill, { flex: ownValue }]} /> : null}
        {!friendValue && !ownValue && <View style={[styles.bar, styles.emptyBar]} />}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  legendDot: { width: SPACING.md, height: SPACING.md, borderRadius: RADII.pill },
  value: { minWidth: 64 },
  bar: { height: SPACING.xs, borderRadius: RADII.pill },
  friendFill: { backgroundColor: colors.accent },
  ownFill: { backgroundColor: colors.textSecondary },
  emptyBar: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
