import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.js';

const SMALL_VIEWPORT = { width: 320, height: 640 };

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../../build/test-results',
  timeout: 240_000,
  projects: [
    { name: 'en-390', use: { locale: 'en' } },
    { name: 'ko-320', use: { locale: 'ko', viewport: SMALL_VIEWPORT } },
    { name: 'en-320', use: { locale: 'en', viewport: SMALL_VIEWPORT } },
    { name: 'ko-390', use: { locale: 'ko' } },
    {
      name: 'en-large-text',
      use: { locale: 'en', fontScale: 1.3, viewport: { width: 360, height: 780 } },
    },
  ],
});
