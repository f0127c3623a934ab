import path from 'node:path';

/** Runs an operator command and reports its failure as one line on stderr with exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    const message = error instanceof Error ? error.message : String(error);
    console.error(`Error: ${message.replace(/[\s\p{Cc}]+/gu, ' ')}`);
    process.exit(1);
  });
}

/** npm runs a script in the repository root and passes the caller's directory as `INIT_CWD`. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
