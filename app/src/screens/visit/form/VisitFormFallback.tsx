import { STANDARD_CATEGORIES } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import type { QueryState } from '../../../api/queryState';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { StackHeader } from '../../../components/layout/StackHeader';
import { PHOTO_TILE_SIZE } from '../../../components/photos/RemovablePhoto';
import { PendingScreen } from '../../../components/states/PendingScreen';
import { Skeleton } from '../../../components/states/Skeleton';
import { SIZES } from '../../../theme';

/** The form's skeleton, or the error of the query that the form waits for. */
export function VisitFormFallback({ query }: { query?: QueryState<unknown> }): ReactNode {
  return (
    <PendingScreen
      header={<StackHeader dismissal="close" />}
      queries={query ? [query] : []}
      skeleton={<VisitFormSkeleton />}
    />
  );
}

function VisitFormSkeleton(): ReactNode {
  return (
    <>
      <Column gap="md" align="center">
        <Skeleton width={160} height={30} />
        <Skeleton width={250} height={44} />
        <Skeleton width={100} height={18} />
      </Column>
      <Skeleton width="35%" height={12} />
      <Row justify="space-between">
        {STANDARD_CATEGORIES.map((category) => (
          <Skeleton key={category} width="22%" height={64} radius="photo" />
        ))}
      </Row>
      <Row justify="space-between">
        <Skeleton width="48%" height={SIZES.field} radius="field" />
        <Skeleton width="48%" height={SIZES.field} radius="field" />
      </Row>
      <Skeleton width={PHOTO_TILE_SIZE} height={PHOTO_TILE_SIZE} radius="photo" />
      <Skeleton height={108} radius="field" />
    </>
  );
}
