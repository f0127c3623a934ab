import type { RankingEntry } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/artwork/Avatar';
import { AppText } from '../../../components/display/AppText';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../i18n/formatters';
import { formatHandle } from '../../../i18n/textFormat';
import { SPACING } from '../../../theme';
import { RankingLink, useRankingName } from './RankingLink';

export function RankingRow({ entry }: { entry: RankingEntry }): ReactNode {
  const { formatCount } = useFormatters();
  const name = useRankingName(entry);
  const { profile, rank, visitCount } = entry;

  const leading = (
    <Row gap="xs">
      <AppText variant="figureSmall" color="textMuted" style={styles.rank}>
        {formatCount(rank)}
      </AppText>
      <Avatar name={profile.displayName} photoId={profile.avatarPhotoId} />
    </Row>
  );
  return (
    <RankingLink entry={entry}>
      <ListRow
        title={name}
        subtitle={formatHandle(profile.handle)}
        leading={leading}
        trailing={<AppText variant="figure">{formatCount(visitCount)}</AppText>}
      />
    </RankingLink>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: SPACING.screen },
});
