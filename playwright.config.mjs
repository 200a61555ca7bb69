import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/tools/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.mjs',
  fullyParallel: true,
  // Each worker runs a server with its own pool, and PostgreSQL allows 100 connections by default.
  workers: Math.min(4, Math.ceil(availableParallelism() * 0.75)),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 20000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Lisbon',
    reducedMotion: 'reduce',
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
  },
});
