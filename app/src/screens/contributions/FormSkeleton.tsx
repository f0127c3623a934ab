import type { ReactNode } from 'react';
import { Skeleton, SkeletonRows } from '../../components/states/Skeleton';
import { SIZES } from '../../theme';

export function FormSkeleton(): ReactNode {
  return (
    <>
      <SkeletonRows rowCount={1} />
      <Skeleton width="40%" height={12} />
      <Skeleton height={SIZES.field} radius="field" />
      <Skeleton width="30%" height={12} />
      <Skeleton height={2 * SIZES.field} radius="field" />
    </>
  );
}
