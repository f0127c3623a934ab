import { getBerlinTime, MINUTE_MS } from '../common';
import { isOpenAt, type OpeningHours } from '../hours';

type OpenPredicate = (hours: OpeningHours) => boolean;

let cache: { epochMinute: number; predicate: OpenPredicate } | undefined;

function createOpenPredicate(now: Date): OpenPredicate {
  const berlinTime = getBerlinTime(now);
  const isOpenByHours = new Map<OpeningHours, boolean>();

  return (hours) => {
    let isOpen = isOpenByHours.get(hours);
    if (isOpen === undefined) {
      isOpen = isOpenAt(hours, berlinTime);
      isOpenByHours.set(hours, isOpen);
    }
    return isOpen;
  };
}

/** `isShopOpen` for loops over the catalog: each `hours` object is evaluated once a minute, for all callers. */
export function getOpenPredicate(now: Date): OpenPredicate {
  const epochMinute = Math.floor(now.getTime() / MINUTE_MS);
  if (cache?.epochMinute !== epochMinute) cache = { epochMinute, predicate: createOpenPredicate(now) };
  return cache.predicate;
}
