import type { ReactNode } from 'react';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Skeleton, TitleSkeleton } from '../../../components/states/Skeleton';

const STEP_HEIGHTS = [90, 116, 64];
const ROW_COUNT = 3;

export function RankingSkeleton(): ReactNode {
  return (
    <Column gap="xl">
      <Skeleton width="60%" height={12} />
      <Row gap="sm" align="flex-end">
        {STEP_HEIGHTS.map((height) => (
          <Column key={height} gap="sm" align="center" isFlexible>
            <Skeleton width={56} height={56} radius="pill" />
            <Skeleton width="50%" height={14} />
            <Skeleton height={height} radius="field" />
          </Column>
        ))}
      </Row>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton width={40} height={40} radius="pill" />
          <TitleSkeleton />
        </Row>
      ))}
    </Column>
  );
}
