import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseServerSettings } from '@drehpunkt/functions/src/integrations/serverSettings';

const exampleSettings = parseEnv(readFileSync(`${__dirname}/../../functions/example.env`, 'utf8'));

it('accepts the example settings', () => {
  expect(parseServerSettings(exampleSettings)).toEqual(exampleSettings);
});

it.each(Object.keys(exampleSettings))('names the missing setting %s', (name) => {
  expect(() => parseServerSettings({ ...exampleSettings, [name]: '' })).toThrow(`${name} is missing`);
});

it.each([
  ['SMTP_URL', 'smtp://mail.drehpunkt.example:25'],
  ['S3_ENDPOINT', 'http://media.drehpunkt.example'],
  ['PUSH_GATEWAY_URL', 'http://push.drehpunkt.example'],
])('names %s when it is the non-TLS URL %s', (name, url) => {
  expect(() => parseServerSettings({ ...exampleSettings, [name]: url })).toThrow(name);
});
