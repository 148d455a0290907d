import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.js';

const projects = ['en', 'ko'].flatMap((locale) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    [
      { width: 390, height: 844 },
      { width: 320, height: 640 },
    ].map((viewport) => ({
      name: `${locale}-${colorScheme}-${viewport.width}`,
      use: { locale, colorScheme, viewport },
    })),
  ),
);

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../../build/test-results',
  timeout: 240_000,
  projects,
});
