import { defineConfig } from '@playwright/test';
import { findChromiumPath } from '@snipstow/dev/findChromiumPath';

const PORT = 4173;
const VITE_CONFIG = '--config dev/vite.config.mts';

const REGULAR_PHONE = { viewport: { width: 390, height: 844 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

const SCREENSHOT_PROJECTS = [
  { name: 'screenshots-light', use: REGULAR_PHONE },
  { name: 'screenshots-dark', use: { ...REGULAR_PHONE, colorScheme: 'dark' } },
  { name: 'screenshots-light-small', use: SMALL_PHONE },
  { name: 'screenshots-dark-small', use: { ...SMALL_PHONE, colorScheme: 'dark' } },
  { name: 'screenshots-large-text', use: REGULAR_PHONE, metadata: { fontScale: '2' } },
] as const;

// A run empties its output directory, so concurrent runs each need one. Workers inherit the value.
process.env.E2E_RUN_ID ??= String(process.pid);

/** The URL of a running preview. Without it, the tests build and serve their own. */
const previewUrl = process.env.PREVIEW_URL as string | undefined;

export default defineConfig({
  outputDir: `../../test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    actionTimeout: 15_000,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows', use: REGULAR_PHONE },
    { name: 'benchmark', testDir: 'benchmark', use: REGULAR_PHONE },
    ...SCREENSHOT_PROJECTS.map((project) => ({
      ...project,
      testDir: 'screenshots',
      use: { ...project.use, deviceScaleFactor: 2 },
    })),
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npx vite build ${VITE_CONFIG} && npx vite preview ${VITE_CONFIG} --port ${PORT} --strictPort`,
        cwd: '../..',
        port: PORT,
        timeout: 300_000,
      },
});
