const cleanups: (() => unknown)[] = [];
let isShuttingDown = false;

export function registerCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

/** Runs every registered cleanup once, then ends the process. */
export async function exitProcess(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  await Promise.allSettled(cleanups.map((cleanup) => cleanup()));
  process.exit(exitCode);
}

export async function exitWithError(error: unknown): Promise<void> {
  if (isShuttingDown) return;
  console.error(error instanceof Error ? error.message : error);
  await exitProcess(1);
}

/**
 * Requires `node --import tsx`. The `tsx` command kills a process that does not acknowledge a signal within 60 ms, as
 * during the seed, which skips the cleanups and leaves the servers running.
 */
export function exitOnSignals(exitCode: number): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitProcess(exitCode));
  }
}
