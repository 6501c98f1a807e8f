import { defineConfig } from '@playwright/test';
import acceptanceConfig from '../../test/acceptance/playwright.config.ts';
import { VIEWPORT } from './options.ts';

export default defineConfig(acceptanceConfig, {
  testDir: 'states',
  testMatch: '*.ts',
  fullyParallel: true,
  use: { viewport: VIEWPORT, deviceScaleFactor: 2 },
});
