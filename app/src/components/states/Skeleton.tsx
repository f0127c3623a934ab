import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { RADII, useTheme } from '../../theme';
import { Card } from '../layout/Card';
import { Column } from '../layout/Column';
import { ListCard } from '../layout/ListCard';
import { Row } from '../layout/Row';

const CARD_COUNT = 4;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof RADII;
}

export function Skeleton({ height, width = '100%', radius = 'tag' }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: RADII[radius], backgroundColor: colors.border }} />;
}

/** Rows with a thumbnail and three lines of text. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <Column gap="xl">
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton width={68} height={68} radius="photo" />
          <Column gap="sm" isFlexible>
            <Skeleton width="60%" height={16} />
            <Skeleton width="85%" height={12} />
            <Skeleton width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

/** Cards with a header and three lines of text. */
export function CardSkeletons(): ReactNode {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} gap="md">
      <Row justify="space-between">
        <Skeleton width="45%" height={12} />
        <Skeleton width="25%" height={24} />
      </Row>
      <Skeleton width="55%" height={16} />
      <Skeleton width="90%" height={12} />
      <Skeleton width="70%" height={12} />
    </Card>
  ));
}

export function ThumbnailCardSkeletons(): ReactNode {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index}>
      <SkeletonRows rowCount={1} />
    </Card>
  ));
}

export function ListCardSkeleton({ rowCount, hasIcons }: { rowCount: number; hasIcons?: boolean }): ReactNode {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.listRow}>
          {hasIcons && <Skeleton width={40} height={40} radius="pill" />}
          <TitleSkeleton />
        </Row>
      ))}
    </ListCard>
  );
}

export function ShopHeadingSkeleton(): ReactNode {
  return (
    <Row gap="md">
      <Skeleton width={56} height={56} radius="photo" />
      <TitleSkeleton />
    </Row>
  );
}

/** A title above a caption, filling the rest of a row. */
export function TitleSkeleton(): ReactNode {
  return (
    <Column gap="sm" isFlexible>
      <Skeleton width="55%" height={16} />
      <Skeleton width="35%" height={12} />
    </Column>
  );
}

const styles = StyleSheet.create({
  listRow: { height: 68 },
});
