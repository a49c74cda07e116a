// Replaces the native side of the libraries for which jest-expo has no working mock.
import { DeviceEventEmitter, Linking, NativeModules } from "react-native";
import { nativeState as mockState } from "./nativeState";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-secure-store/build/ExpoSecureStore", () => {
  function openKeychain() {
    if (mockState.isKeychainLocked) throw new Error("User interaction is not allowed.");
    return mockState.keychain;
  }
  return {
    getValueWithKeyAsync: async (key) => openKeychain().get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => openKeychain().set(key, value),
    deleteValueWithKeyAsync: async (key) => openKeychain().delete(key),
  };
});

jest.mock("expo-camera/build/ExpoCameraManager", () => ({
  requestCameraPermissionsAsync: async () => ({
    status: mockState.promptAnswer,
    granted: mockState.promptAnswer === "granted",
  }),
}));
jest.mock("expo-print/build/ExponentPrint", () => ({ print: jest.fn() }));
jest.mock("expo-sharing/build/SharingNativeModule", () => ({ shareAsync: jest.fn() }));

jest.mock("expo-crypto", () => {
  const { createCipheriv, createDecipheriv, randomBytes, randomUUID } = require("node:crypto");
  const wrapKey = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
  return {
    randomUUID,
    AESEncryptionKey: {
      generate: async () => wrapKey(randomBytes(32)),
      import: async (text, encoding) => wrapKey(Buffer.from(text, encoding)),
    },
    AESSealedData: {
      fromCombined(combined) {
        if (typeof combined === "string") throw new Error("On Android, fromCombined accepts only bytes");
        return { bytes: Buffer.from(combined), combinedSize: combined.length, ivSize: 12, tagSize: 16 };
      },
    },
    async aesEncryptAsync(plaintext, key, { additionalData }) {
      const iv = randomBytes(12);
      const cipher = createCipheriv("aes-256-gcm", key.bytes, iv).setAAD(additionalData);
      const bytes = Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
      return { combined: async (encoding) => bytes.toString(encoding) };
    },
    async aesDecryptAsync({ bytes }, key, { additionalData }) {
      const decipher = createDecipheriv("aes-256-gcm", key.bytes, bytes.subarray(0, 12))
        .setAAD(additionalData)
        .setAuthTag(bytes.subarray(-16));
      // Before Android 10, the output buffer is sized to include the tag, and expo-crypto returns all of it.
      const padding = Buffer.alloc(require("react-native").Platform.OS === "android" ? 16 : 0);
      return new Uint8Array(
        Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final(), padding]),
      );
    },
  };
});

for (const name of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({
    open: jest.fn(),
    dismiss: jest.fn(),
  }));
}

jest.mock("expo-notifications", () => {
  const getPermissionsAsync = async () => ({
    status: mockState.notificationPermission,
    canAskAgain: mockState.notificationPermission === "undetermined",
  });
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: "date", WEEKLY: "weekly", CALENDAR: "calendar" },
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
    getLastNotificationResponse: () => mockState.lastNotificationResponse,
    clearLastNotificationResponse: () => (mockState.lastNotificationResponse = null),
    getPermissionsAsync,
    requestPermissionsAsync() {
      if (mockState.notificationPermission === "undetermined")
        mockState.notificationPermission = mockState.promptAnswer;
      return getPermissionsAsync();
    },
    scheduleNotificationAsync: (request) => mockState.scheduler.scheduleRequest(request),
    getAllScheduledNotificationsAsync: () => mockState.scheduler.listRequests(),
    cancelScheduledNotificationAsync: (identifier) => mockState.scheduler.cancelRequest(identifier),
  };
});

jest.mocked(Linking.getInitialURL).mockImplementation(async () => mockState.initialUrl);
jest
  .mocked(Linking.addEventListener)
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));

Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  getCurrentState: async () => mockState.connection,
});
