import type { ReactNode } from 'react';
import { Skeleton, SkeletonRows } from '../states/Skeleton';

export function ProfileSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={72} radius="card" />
      <Skeleton height={200} radius="card" />
      <Skeleton width="40%" height={24} />
      <SkeletonRows rowCount={3} />
    </>
  );
}
