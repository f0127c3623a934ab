export function useVisitQueueSync(): void {}
