import AsyncStorage from "@react-native-async-storage/async-storage";
import { Info } from "luxon";
import { deviceCrypto } from "../../../mobile/src/device/phone/crypto";
import type { Device, Unsubscribe } from "../../../mobile/src/device/types";
import type { SecretStorage } from "../../../mobile/src/device/types/storage";
import { DateTimePicker } from "./DateTimePicker";
import { documents } from "./documents";
import { pickFile } from "./filePicker";
import { keepScreenAwake } from "./keepAwake";
import { createLocalNotifications } from "./notifications";
import { pickPhoto } from "./photoPicker";
import { QrScanner } from "./QrScanner";
import { screenLock } from "./screenLock";
import { openSocket } from "./socket";

/** A browser has no keychain, so these values are not protected. */
const secrets: SecretStorage = {
  getItem: async (key) => localStorage.getItem(`secret:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secret:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secret:${key}`),
};

function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  const controller = new AbortController();
  const reportState = (): void => listener(navigator.onLine);
  window.addEventListener("online", reportState, { signal: controller.signal });
  window.addEventListener("offline", reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}

function subscribeToLinks(listener: (url: string) => void): Unsubscribe {
  listener(location.href);
  history.replaceState(null, "", "/");
  return () => {};
}

function createAnnouncer(): Device["announceMessage"] {
  const region = document.body.appendChild(document.createElement("div"));
  region.role = "status";
  region.style.cssText = "position: fixed; width: 1px; height: 1px; overflow: hidden";
  return (message) => {
    // A label instead of text keeps the message from appearing twice in the page.
    const announcement = Object.assign(document.createElement("span"), { role: "img", ariaLabel: message });
    region.replaceChildren(announcement);
  };
}

export function createBrowserDevice(apiUrl: string): Device {
  return {
    apiUrl,
    httpAdapter: "xhr",
    getPreferredLocales: () => [...navigator.languages],
    setAppearance: (appearance) =>
      document.documentElement.style.setProperty(
        "color-scheme",
        appearance === "system" ? "light dark" : appearance,
      ),
    weekStartDay: Info.getStartOfWeek(),
    storage: AsyncStorage,
    secrets,
    crypto: deviceCrypto,
    notifications: createLocalNotifications(),
    documents,
    openSocket,
    subscribeToConnectivity,
    subscribeToLinks,
    announceMessage: createAnnouncer(),
    copyText: (text) => navigator.clipboard.writeText(text),
    keepScreenAwake,
    interceptBackButton: () => () => {},
    pickFile,
    pickPhoto,
    takeInterruptedPhoto: async () => undefined,
    modelName: "Browser",
    screenLock,
    openUrl: async (url) => window.open(url, "_blank", "noopener"),
    playTapFeedback: () => void navigator.vibrate?.(10),
    openSystemSettings: () =>
      window.alert("Use the site settings beside the address bar to change this permission."),
    DateTimePicker,
    QrScanner,
  };
}
