import { availableParallelism } from "node:os";
import { join } from "node:path";

export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");
export const BROWSER_PROJECT_DIRECTORY = join(__dirname, "browser");

/** Keeps the Expo CLI from contacting Expo's servers or starting desktop tools. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** Metro leaves a core free by default, which makes a build on two cores take 40% longer. */
export const EXPORT_ARGUMENTS = ["export", "--max-workers", String(availableParallelism())];

export interface ExpoTarget {
  startArguments: string[];
  environment: Record<string, string>;
}

export const BROWSER_TARGET: ExpoTarget = {
  startArguments: [BROWSER_PROJECT_DIRECTORY, "--web", "--localhost"],
  environment: EXPO_ENVIRONMENT,
};

export const PHONE_TARGET: ExpoTarget = {
  startArguments: [join(__dirname, "phone"), "--go"],
  // Expo Go on an iPhone opens a project only from a signed-in CLI, and EXPO_OFFLINE hides the sign-in.
  environment: { ...EXPO_ENVIRONMENT, EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? "0" },
};
