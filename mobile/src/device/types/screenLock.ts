export interface ScreenLock {
  /** Whether the phone has a passcode, with or without a face or fingerprint. */
  isAvailable(): Promise<boolean>;
  /** Shows the system's prompt. Resolves to false if it is cancelled or fails. */
  authenticateUser(promptMessage: string): Promise<boolean>;
  setHiddenInSwitcher(isHidden: boolean): Promise<void>;
}
