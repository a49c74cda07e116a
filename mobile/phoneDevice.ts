import { interceptBackButton } from "./src/device/phone/backButton";
import "./src/device/phone/intlPolyfills";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import { modelName } from "expo-device";
import { selectionAsync } from "expo-haptics";
import { getCalendars, getLocales, Weekday } from "expo-localization";
import { AccessibilityInfo, Appearance, Linking } from "react-native";
import { DateTimePicker } from "./src/components/phone/DateTimePicker";
import { QrScanner } from "./src/components/phone/QrScanner";
import { subscribeToConnectivity } from "./src/device/phone/connectivity";
import { deviceCrypto } from "./src/device/phone/crypto";
import { createDocumentOutput } from "./src/device/phone/documents";
import { createFilePicker } from "./src/device/phone/filePicker";
import { keepScreenAwake } from "./src/device/phone/keepAwake";
import { subscribeToLinks } from "./src/device/phone/links";
import { createLocalNotifications } from "./src/device/phone/notifications";
import { createPhotoPicker } from "./src/device/phone/photoPicker";
import { screenLock } from "./src/device/phone/screenLock";
import { secrets } from "./src/device/phone/secrets";
import { openSocket } from "./src/device/phone/socket";
import type { Device } from "./src/device/types";

/** expo-localization counts Sunday as 1. */
function getWeekStartDay(): number {
  const firstWeekday = getCalendars()[0].firstWeekday ?? Weekday.MONDAY;
  return firstWeekday === Weekday.SUNDAY ? 7 : firstWeekday - 1;
}

export function createPhoneDevice(apiUrl: string): Device {
  return {
    apiUrl,
    httpAdapter: "xhr",
    getPreferredLocales: () => getLocales().map(({ languageTag }) => languageTag),
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
    weekStartDay: getWeekStartDay(),
    storage: AsyncStorage,
    secrets,
    crypto: deviceCrypto,
    notifications: createLocalNotifications(),
    documents: createDocumentOutput(),
    openSocket,
    subscribeToConnectivity,
    subscribeToLinks,
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    copyText: setStringAsync,
    keepScreenAwake,
    interceptBackButton,
    pickFile: createFilePicker(),
    ...createPhotoPicker(),
    modelName: modelName ?? undefined,
    screenLock,
    openUrl: (url) => Linking.openURL(url),
    playTapFeedback: () => void selectionAsync(),
    openSystemSettings: () => void Linking.openSettings(),
    DateTimePicker,
    QrScanner,
  };
}
