import type { RankingEntry } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/artwork/Avatar';
import { AppText } from '../../../components/display/AppText';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../i18n/formatters';
import { createStylesHook, RADII, SPACING } from '../../../theme';
import { RankingLink, useRankingName } from './RankingLink';

const TOP_STEP_HEIGHT = 116;
const STEP_HEIGHT_DIFFERENCE = 26;

/** Takes up to three entries, best first. A step's height follows from the rank, so tied entries are level. */
export function Podium({ entries: [first, second, third] }: { entries: RankingEntry[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" align="flex-end">
      {[second, first, third].map((entry, index) => (
        <Column key={index} isFlexible>
          {entry ? <PodiumStep entry={entry} /> : <Column style={[styles.step, styles.emptyStep]} />}
        </Column>
      ))}
    </Row>
  );
}

function PodiumStep({ entry }: { entry: RankingEntry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCount } = useFormatters();
  const name = useRankingName(entry);
  const { profile, rank, visitCount } = entry;
  const isFirst = rank === 1;
  const minHeight = TOP_STEP_HEIGHT - (rank - 1) * STEP_HEIGHT_DIFFERENCE;

  return (
    <RankingLink entry={entry} style={styles.entry}>
      <Avatar name={profile.displayName} photoId={profile.avatarPhotoId} size={isFirst ? 68 : 56} />
      <AppText variant="label" isCentered numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
      <Column justify="center" style={[styles.step, isFirst && styles.firstStep, { minHeight }]}>
        <AppText variant="figureLarge" color={isFirst ? 'textOnAccent' : 'textPrimary'} isCentered>
          {formatCount(visitCount)}
        </AppText>
        <AppText variant="caption" color={isFirst ? 'textOnAccent' : 'textSecondary'} isCentered>
          {t('friends.ranking.rank', { rank })}
        </AppText>
      </Column>
    </RankingLink>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  entry: { alignItems: 'center', gap: SPACING.sm },
  name: { alignSelf: 'stretch' },
  step: {
    alignSelf: 'stretch',
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.xs,
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  firstStep: { backgroundColor: colors.accent },
  emptyStep: { height: 48 },
}));
