import { join } from "node:path";

export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");
export const BROWSER_PROJECT_DIRECTORY = join(__dirname, "browser");

/** Keeps the Expo CLI from contacting Expo's servers or starting desktop tools. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };
