import { spawnSync } from 'node:child_process';
import { connect } from 'node:net';
import { PORTS } from '../addresses';
import { createFirebaseCliEnvironment } from './environment';

const PROGRAMS = [
  { command: 'java', remedy: 'Install Java 17 or newer' },
  { command: 'firebase', remedy: 'Install the Firebase CLI: npm install --global firebase-tools@14' },
];

export function isPortListening(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect({ port, host: 'localhost', autoSelectFamily: true });
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function assertPrerequisites(): Promise<void> {
  for (const [name, port] of Object.entries(PORTS)) {
    if (await isPortListening(port)) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that holds it, such as another npm run dev.`);
    }
  }

  const env = { ...process.env, ...createFirebaseCliEnvironment() };
  for (const { command, remedy } of PROGRAMS) {
    if (spawnSync(command, ['--version'], { env }).status !== 0) {
      throw new Error(`"${command} --version" failed. ${remedy}.`);
    }
  }
}
