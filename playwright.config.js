import { defineConfig } from '@playwright/test';
import { HOST, PREVIEW_PORT } from './dev/launcher/environment.js';
import { findChromium } from './dev/launcher/prerequisites.js';

// `npm test` starts its own emulators and preview; `npx playwright test` uses those of `npm run dev`.
export default defineConfig({
  testDir: '__tests__/e2e',
  outputDir: 'build/test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://${HOST}:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
});
