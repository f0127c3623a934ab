import type { ReactNode } from 'react';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { ChipFieldSkeleton } from '../../components/states/FormSkeleton';
import { ListCardSkeleton, ShopHeadingSkeleton, Skeleton } from '../../components/states/Skeleton';
import { SIZES } from '../../theme';

export function DashboardSkeleton(): ReactNode {
  return (
    <>
      <ShopHeadingSkeleton />
      <Skeleton height={72} radius="card" />
      <ListCardSkeleton rowCount={6} hasIcons />
    </>
  );
}

export function MenuSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={80} radius="field" />
      <ListCardSkeleton rowCount={5} />
    </>
  );
}

export function HoursSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width="60%" height={24} />
      <Skeleton height={120} radius="card" />
      <Skeleton width="35%" height={24} />
      {Array.from({ length: 4 }, (_, index) => (
        <Column key={index} gap="md">
          <Skeleton width="25%" height={16} />
          <Row gap="sm">
            <Skeleton width="42%" height={SIZES.field} radius="field" />
            <Skeleton width="42%" height={SIZES.field} radius="field" />
          </Row>
        </Column>
      ))}
    </>
  );
}

export function FactsSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width="90%" height={16} />
      <Skeleton width="70%" height={16} />
      <ChipFieldSkeleton />
      <ChipFieldSkeleton />
      <Card gap="lg">
        <ChipFieldSkeleton />
        <ChipFieldSkeleton />
        <ChipFieldSkeleton />
      </Card>
    </>
  );
}
