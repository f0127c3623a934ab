// The predeploy hook of firebase.json: stops a deployment whose settings would fail at the first request.
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseServerSettings } from '@drehpunkt/functions/src/integrations/serverSettings';

try {
  parseServerSettings(parseEnv(readFileSync('functions/.env', 'utf8')));
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
