import { createNotificationScheduler } from "./notificationScheduler";

function createNativeState() {
  return {
    keychain: new Map<string, string>(),
    /** Before the first unlock after a restart, every keychain call rejects. */
    isKeychainLocked: false,
    /** The link that launches the app. */
    initialUrl: null as string | null,
    connection: { type: "wifi", isConnected: true, isInternetReachable: true, details: {} },
    notificationPermission: "undetermined",
    /** What the user answers to the next system permission prompt. */
    promptAnswer: "granted",
    scheduler: createNotificationScheduler(),
    /** The tap on a notification that launched the app. */
    lastNotificationResponse: null as object | null,
  };
}

/** What the operating system holds. It outlives the app, until `resetNativeState`. */
export const nativeState = createNativeState();

export function resetNativeState() {
  Object.assign(nativeState, createNativeState());
}
