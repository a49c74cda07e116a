import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import type { ScreenLock } from "../types/screenLock";

const MAX_BLUR_INTENSITY = 1;

export const screenLock: ScreenLock = {
  // `isEnrolledAsync` ignores a passcode without biometrics.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,

  setHiddenInSwitcher(isHidden) {
    // Android has only FLAG_SECURE, which also blocks screenshots.
    if (Platform.OS === "android") return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
