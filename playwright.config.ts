import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/browser";

const port = Number(process.env.E2E_PORT ?? 8200);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Chicago",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `npx sirv dist-e2e --dev --quiet --port ${port}`, port },
});
