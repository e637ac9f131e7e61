import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const firstPort = Number(process.env.E2E_PORT ?? 8100);
const env = {
  DEV_HOST: '127.0.0.1',
  API_PORT: String(firstPort),
  CONTROL_PORT: String(firstPort + 1),
  PREVIEW_PORT: String(firstPort + 2),
  API_WORKERS: '2',
};
const previewUrl = `http://127.0.0.1:${env.PREVIEW_PORT}`;

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || true';
  const path = process.env.CHROMIUM_PATH || execSync(command).toString().trim();
  if (!path) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return path;
}

export default defineConfig({
  // The tests share one server, and each resets its database.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  use: {
    baseURL: previewUrl,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 800 },
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: '.venv/bin/python -m dev serve --temporary --no-seed',
      cwd: 'server',
      url: `http://127.0.0.1:${env.API_PORT}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
      env,
    },
    {
      // The preview is silent because its proxy logs an error for each page that a test closes.
      command:
        'npx vite build dev/preview --logLevel error && npx vite preview dev/preview --logLevel silent',
      url: `${previewUrl}/phone.html`,
      env,
    },
  ],
});
