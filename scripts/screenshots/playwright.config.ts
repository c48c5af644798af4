import path from 'node:path';

import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

export default defineConfig(testConfig, {
  testDir: path.dirname(__dirname),
  testMatch: 'capture-screenshots.ts',
  // Each test captures several scenes.
  timeout: 300_000,
});
