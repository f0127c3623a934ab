import type { ReactNode } from 'react';
import { SIZES } from '../../theme';
import { Row } from '../layout/Row';
import { ShopHeadingSkeleton, Skeleton } from './Skeleton';

const CHIP_WIDTHS = ['28%', '20%', '34%'] as const;

/** A form about a shop. */
export function FormSkeleton(): ReactNode {
  return (
    <>
      <ShopHeadingSkeleton />
      <Skeleton width="40%" height={12} />
      <Skeleton height={SIZES.field} radius="field" />
      <ChipFieldSkeleton />
      <Skeleton width="30%" height={12} />
      <Skeleton height={2 * SIZES.field} radius="field" />
    </>
  );
}

export function ChipFieldSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width="25%" height={12} />
      <Row gap="sm">
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} radius="pill" />
        ))}
      </Row>
    </>
  );
}
