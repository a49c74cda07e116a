import { defineConfig } from "@playwright/test";
import { findChromium } from "../../dev/chromium";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../../test-results",
  globalSetup: "./support/globalSetup.ts",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "UTC",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    // A page closes too soon to gain from V8's optimising compilers, so it stops at the baseline one.
    launchOptions: { executablePath: findChromium(), args: ["--js-flags=--max-opt=1"] },
  },
});
