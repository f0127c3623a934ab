import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { RADII, useTheme } from '../../theme';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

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

export function CardSkeletons({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  return Array.from({ length: cardCount }, (_, index) => <Skeleton key={index} height={132} radius="card" />);
}
