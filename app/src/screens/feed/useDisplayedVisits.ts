import { omitInsertedVisits, type Visit } from '@drehpunkt/domain';
import { useState } from 'react';

interface DisplayedVisits {
  displayedVisits: Visit[];
  /** Withheld, because inserting them would move the displayed cards. */
  newVisits: Visit[];
  displayNewVisits: () => void;
}

/**
 * Withholds the visits that arrive while `isLayoutLocked`. Edits, removals and further pages always apply at once.
 * `visits` must keep its identity between changes.
 */
export function useDisplayedVisits(visits: Visit[], isLayoutLocked: boolean): DisplayedVisits {
  const [state, setState] = useState({ visits, displayedVisits: visits });
  if (visits !== state.visits) {
    setState({ visits, displayedVisits: isLayoutLocked ? omitInsertedVisits(visits, state.displayedVisits) : visits });
  }

  const displayedVisitSet = new Set(state.displayedVisits);
  return {
    displayedVisits: state.displayedVisits,
    newVisits: state.visits.filter((visit) => !displayedVisitSet.has(visit)),
    displayNewVisits: () => setState({ visits, displayedVisits: visits }),
  };
}
