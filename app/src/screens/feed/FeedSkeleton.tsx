import type { ReactNode } from 'react';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Skeleton } from '../../components/states/Skeleton';

export function FeedSkeleton({ cardCount }: { cardCount: number }): ReactNode {
  return Array.from({ length: cardCount }, (_, index) => (
    <Card key={index} gap="md">
      <Row gap="md">
        <Skeleton width={44} height={44} radius="pill" />
        <Column gap="sm" isFlexible>
          <Skeleton width="75%" height={16} />
          <Skeleton width="40%" height={12} />
        </Column>
      </Row>
      <Skeleton height={160} radius="photo" />
      <Skeleton width="60%" height={16} />
    </Card>
  ));
}
