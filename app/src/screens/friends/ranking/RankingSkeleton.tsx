import type { ReactNode } from 'react';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Skeleton } from '../../../components/states/Skeleton';
import { UserRowSkeletons } from '../UserRowSkeletons';

const STEP_HEIGHTS = [90, 116, 64];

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
      <UserRowSkeletons />
    </Column>
  );
}
