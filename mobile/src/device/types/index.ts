import type { AxiosRequestConfig } from "axios";
import type { ComponentType } from "react";
import type { DocumentOutput } from "./documents";
import type { PickFile } from "./filePicker";
import type { LocalNotifications } from "./notifications";
import type { PickPhoto } from "./photoPicker";
import type { ScreenLock } from "./screenLock";
import type { OpenSocket } from "./socket";
import type { DeviceCrypto, KeyValueStorage, SecretStorage } from "./storage";

export type Unsubscribe = () => void;

export type AppearanceChoice = "system" | "light" | "dark";

export interface DateTimePickerProps {
  mode: "date" | "time";
  label: string;
  /** YYYY-MM-DD or HH:mm. Wall-clock text keeps time zones out of the picker. */
  initialValue: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface QrScannerProps {
  /** May be called many times for the same code. */
  onScan(text: string): void;
  onPermissionDenied(): void;
}

/** Everything that the app needs from the platform. An entry point hands it in. */
export interface Device {
  apiUrl: string;
  httpAdapter: AxiosRequestConfig["adapter"];
  /** BCP 47 tags, in the user's order of preference. */
  getPreferredLocales(): string[];
  /** Sets the colour scheme of what the system draws: pickers, keyboards and dialogs. */
  setAppearance(appearance: AppearanceChoice): void;
  /** The day on which the user's weeks start: 1 is Monday and 7 is Sunday. */
  weekStartDay: number;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  crypto: DeviceCrypto;
  notifications: LocalNotifications;
  documents: DocumentOutput;
  openSocket: OpenSocket;
  /** Calls `listener` with the current state and then on every change. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Calls `listener` with the URL that launched the app, if any, and with every later one. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  announceMessage(message: string): void;
  copyText(text: string): Promise<unknown>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  /** Android's Back calls `listener` instead of navigating, until the returned function is called. */
  interceptBackButton(listener: () => void): Unsubscribe;
  pickFile: PickFile;
  pickPhoto: PickPhoto;
  /** If the app was killed during `pickPhoto`, the first call of the next run gives the `base64` of that photo. */
  takeInterruptedPhoto(): Promise<string | undefined>;
  /** Such as "Pixel 9". Never the name that its owner gave it. */
  modelName: string | undefined;
  screenLock: ScreenLock;
  /** Rejects if no app opens `url`. */
  openUrl(url: string): Promise<unknown>;
  playTapFeedback(): void;
  openSystemSettings(): void;
  /** Open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Asks for camera permission when it mounts. */
  QrScanner: ComponentType<QrScannerProps>;
}
