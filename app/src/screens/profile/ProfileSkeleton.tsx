import type { ReactNode } from 'react';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Skeleton, SkeletonRows } from '../../components/states/Skeleton';

const TOTAL_COUNT = 3;
const BAR_HEIGHTS = [40, 72, 56, 104, 72, 40, 88, 120, 56, 72, 104, 88];

export function ProfileSkeleton(): ReactNode {
  return (
    <>
      <Card>
        <Row>
          {Array.from({ length: TOTAL_COUNT }, (_, index) => (
            <Column key={index} gap="sm" align="center" isFlexible>
              <Skeleton width="45%" height={20} />
              <Skeleton width="65%" height={12} />
            </Column>
          ))}
        </Row>
      </Card>
      <Card gap="xl">
        <Skeleton width="45%" height={20} />
        <Row align="flex-end" justify="space-between">
          {BAR_HEIGHTS.map((height, index) => (
            <Skeleton key={index} width="6%" height={height} />
          ))}
        </Row>
      </Card>
      <Skeleton width="40%" height={24} />
      <SkeletonRows rowCount={3} />
    </>
  );
}
