import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import { selectionAsync } from "expo-haptics";
import { getCalendars, getLocales, Weekday } from "expo-localization";
import { AccessibilityInfo, Linking } from "react-native";
import type { Device } from "../types";
import { subscribeToConnectivity } from "./connectivity";
import { deviceCrypto } from "./crypto";
import { DateTimePicker } from "./DateTimePicker";
import { createDocumentOutput } from "./documents";
import { subscribeToLinks } from "./links";
import { createLocalNotifications } from "./notifications";
import { QrScanner } from "./QrScanner";
import { secrets } from "./secrets";
import { openSocket } from "./socket";

/** expo-localization counts Sunday as 1. */
function getWeekStartDay(): number {
  const firstWeekday = getCalendars()[0].firstWeekday ?? Weekday.MONDAY;
  return firstWeekday === Weekday.SUNDAY ? 7 : firstWeekday - 1;
}

export function createPhoneDevice(apiUrl: string): Device {
  return {
    apiUrl,
    httpAdapter: "xhr",
    locale: getLocales()[0].languageTag,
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
    playTapFeedback: () => void selectionAsync(),
    openSystemSettings: () => void Linking.openSettings(),
    DateTimePicker,
    QrScanner,
  };
}
