export function useSyncedVisitResults(): void {}
