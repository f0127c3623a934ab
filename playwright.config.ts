import { spawnSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { PREVIEW_URL } from './dev/addresses';

/** Prefers the headless shell, which starts no browser interface and so needs less CPU. */
function findChromium(): string {
  const { stdout } = spawnSync('which', ['chromium-headless-shell', 'chromium'], { encoding: 'utf8' });
  const executablePath = process.env.CHROMIUM_PATH ?? stdout.split('\n')[0];
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

// Needs the running stack; `npm run test:e2e` and `npm run screenshots` start it.
export default defineConfig({
  outputDir: '.local/playwright',
  globalSetup: './e2e/support/globalSetup.ts',
  reporter: 'list',
  workers: '75%',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  projects: [
    { name: 'e2e', testDir: 'e2e/specs' },
    { name: 'screenshots', testDir: 'e2e/screenshots', fullyParallel: true },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from Europe/Berlin, to expose calendar logic that depends on the device.
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        '--font-render-hinting=none',
      ],
    },
  },
});
