import { compareFeedVisits, type Visit, type VisitList } from '@drehpunkt/domain';
import type { Backend, Unsubscribe } from '../../services/backend';
import { createFriendVisitConstraints } from '../friendQueries';

/** One snapshot listener, which starts after the last visit of the previous segment. */
interface Segment {
  size: number;
  /** `null` until the first snapshot. */
  visits: Visit[] | null;
  stopListener?: Unsubscribe;
}

interface VisitStreamOptions {
  backend: Backend;
  /** At most 30. */
  friendIds: string[];
  onChange: () => void;
  onError: (error: Error) => void;
}

/** The live visits of one chunk of friends. */
export interface VisitStream {
  /** Loads up to `size` older visits. */
  addSegment(size: number): void;
  /** False before the first segment, while a segment is loading, and after `close`. */
  isReady(): boolean;
  getVisitList(): VisitList;
  close(): void;
}

function hasSameEnd(previousVisits: Visit[] | null, visits: Visit[]): boolean {
  const [previousEnd, end] = [previousVisits?.at(-1), visits.at(-1)];
  return previousEnd !== undefined && end !== undefined && compareFeedVisits(previousEnd, end) === 0;
}

export function createVisitStream({ backend, friendIds, onChange, onError }: VisitStreamOptions): VisitStream {
  const segments: Segment[] = [];

  function getVisitList(): VisitList {
    const lastSegment = segments.at(-1);
    return {
      visits: segments.flatMap((segment) => segment.visits ?? []),
      hasMore: lastSegment?.visits?.length === lastSegment?.size,
    };
  }

  function removeSegments(startIndex: number): void {
    for (const segment of segments.splice(startIndex)) segment.stopListener?.();
  }

  function addSegment(size: number): void {
    const constraints = createFriendVisitConstraints(friendIds, size, getVisitList().visits.at(-1));
    const segment: Segment = { size, visits: null };
    const nextIndex = segments.push(segment);

    segment.stopListener = backend.watchDocuments<Visit>('visits', constraints, {
      onData: (visits) => {
        // The later segments start at the old end, so they would now skip or repeat visits.
        if (!hasSameEnd(segment.visits, visits)) removeSegments(nextIndex);
        segment.visits = visits;
        onChange();
      },
      onError,
    });
  }

  return { addSegment, getVisitList, isReady: () => Boolean(segments.at(-1)?.visits), close: () => removeSegments(0) };
}
