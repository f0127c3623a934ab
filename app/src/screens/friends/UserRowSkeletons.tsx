import type { ReactNode } from 'react';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Skeleton, TitleSkeleton } from '../../components/states/Skeleton';

const ROW_COUNT = 4;

export function UserRowSkeletons(): ReactNode {
  return (
    <Column gap="xl">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton width={40} height={40} radius="pill" />
          <TitleSkeleton />
        </Row>
      ))}
    </Column>
  );
}
