import { LOOPBACK_HOST, PORTS } from '../addresses';
import { isPortListening } from './prerequisites';
import { startServer } from './processes';

export function startMailInbox(): Promise<void> {
  return startServer({
    name: 'inbox',
    command: 'maildev',
    args: [
      '--smtp',
      String(PORTS.smtp),
      '--ip',
      LOOPBACK_HOST,
      '--web',
      String(PORTS.inbox),
      '--web-ip',
      LOOPBACK_HOST,
    ],
    isReady: () => isPortListening(PORTS.inbox),
  });
}

export function startMetro(expoRoot: 'phone' | 'preview', isLan = false): Promise<void> {
  return startServer({
    name: expoRoot,
    command: 'expo',
    args: ['start', `dev/${expoRoot}`, '--port', String(PORTS[expoRoot]), isLan ? '--lan' : '--localhost'],
    isReady: (log) => log.includes('Waiting on'),
  });
}
