import type { ScreenLock } from "../../../mobile/src/device/types/screenLock";

/** A browser's confirm dialog stands in for the face, fingerprint or passcode prompt. */
export const screenLock: ScreenLock = {
  isAvailable: async () => true,
  authenticateUser: async (promptMessage) => window.confirm(promptMessage),
  // A browser has no app switcher. A hidden tab is covered by the lock screen.
  setHiddenInSwitcher: async () => {},
};
