import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { exitWithError, registerCleanup } from './lifecycle';
import { LOG_DIRECTORY, ROOT_DIRECTORY } from './paths';

const STARTUP_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 250;

interface ServerDefinition {
  /** Also the base name of the log file. */
  name: string;
  command: string;
  args: string[];
  env?: NodeJS.ProcessEnv;
  isReady: (log: string) => boolean | Promise<boolean>;
}

/** Starts a server, waits until it is ready and stops it at shutdown. If the server exits early, the command fails. */
export async function startServer({ name, command, args, env, isReady }: ServerDefinition): Promise<void> {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = path.join(LOG_DIRECTORY, `${name}.log`);
  const logDescriptor = openSync(logPath, 'w');

  // In its own process group the server gets exactly one SIGINT; a second one aborts the emulators' export.
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', logDescriptor, logDescriptor],
    detached: true,
  });
  const exit = once(child, 'exit');
  exit.then(([code]) => exitWithError(`${name} exited with code ${code}. See ${logPath}`), exitWithError);
  registerCleanup(async () => {
    child.kill('SIGINT');
    await exit;
  });

  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isReady(readFileSync(logPath, 'utf8')))) {
    if (Date.now() > deadlineMs) {
      throw new Error(`${name} was not ready after ${STARTUP_TIMEOUT_MS} ms. See ${logPath}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Runs a command in the terminal and returns its exit code. */
export async function runForeground(command: string, args: string[]): Promise<number> {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
  registerCleanup(() => child.kill('SIGINT'));
  await once(child, 'exit');
  return child.exitCode ?? 1;
}
