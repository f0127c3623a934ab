import { QUEUE_KINDS, type QueueKind } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useQueueCount } from '../../../api/moderation';
import { Chip } from '../../../components/controls/Chip';
import { ChipScrollView } from '../../../components/controls/ChipScrollView';
import { Row } from '../../../components/layout/Row';
import { useIsNarrowWindow } from '../../../components/layout/useIsNarrowWindow';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING } from '../../../theme';

interface KindChipsProps {
  selectedKind: QueueKind;
  onSelect: (kind: QueueKind) => void;
}

/** The chips wrap in a narrow window, where the last one would lie entirely off screen. */
export function KindChips(props: KindChipsProps): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  const chips = QUEUE_KINDS.map((kind) => <KindChip key={kind} {...props} kind={kind} />);
  if (!isNarrowWindow) return <ChipScrollView>{chips}</ChipScrollView>;

  return (
    <Row gap="sm" isWrapping style={styles.wrappedChips}>
      {chips}
    </Row>
  );
}

function KindChip({ kind, selectedKind, onSelect }: KindChipsProps & { kind: QueueKind }): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { data: count, refetch } = useQueueCount(kind);
  const name = t(`admin.kinds.${kind}`);

  // Selecting a kind refetches its items, and the count must agree with them.
  function selectKind(): void {
    onSelect(kind);
    void refetch();
  }

  const label = count === undefined ? name : `${name} · ${formatCount(count)}`;
  return <Chip role="radio" label={label} isSelected={kind === selectedKind} onPress={selectKind} />;
}

const styles = StyleSheet.create({
  wrappedChips: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
});
