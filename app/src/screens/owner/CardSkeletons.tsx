import type { ReactNode } from 'react';
import { Skeleton } from '../../components/states/Skeleton';

export function CardSkeletons(): ReactNode {
  return Array.from({ length: 3 }, (_, index) => <Skeleton key={index} height={132} radius="card" />);
}
