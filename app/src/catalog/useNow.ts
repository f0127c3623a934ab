import { MINUTE_MS } from '@drehpunkt/domain';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useIsForeground } from '../api/deviceState';

const useClockStore = create(() => ({ now: new Date() }));

/** The current time, updated at the start of each minute. */
export function useNow(): Date {
  return useClockStore((state) => state.now);
}

/** Drives `useNow` while the app is in the foreground. */
export function useClockUpdates(): void {
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    function updateClock(): void {
      useClockStore.setState({ now: new Date() });
      timer = setTimeout(updateClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    updateClock();
    return () => clearTimeout(timer);
  }, [isForeground]);
}
