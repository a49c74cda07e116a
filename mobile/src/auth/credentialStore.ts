import type { Credentials, Language } from "@inchstones/core";
import type { Device } from "../device/types";

const CREDENTIALS_KEY = "credentials";
/** An uninstall clears AsyncStorage but not the iOS keychain, so credentials are valid only with this key. */
const INSTALLATION_KEY = "hasSignedIn";

export interface StoredCredentials extends Credentials {
  /** The account's language when this phone signed in, or the last one that this phone has sent since. */
  syncedLanguage?: Language;
}

type CredentialDevice = Pick<Device, "storage" | "secrets">;

export async function readCredentials(device: CredentialDevice): Promise<StoredCredentials | null> {
  const [json, installationMarker] = await Promise.all([
    device.secrets.getItem(CREDENTIALS_KEY),
    device.storage.getItem(INSTALLATION_KEY),
  ]);
  if (json && installationMarker) return JSON.parse(json);
  if (json) await removeCredentials(device);
  return null;
}

export async function writeCredentials(
  device: CredentialDevice,
  credentials: StoredCredentials,
): Promise<void> {
  // A full device must still sign in, since that is how its unsent work gets sent.
  if (!(await device.storage.getItem(INSTALLATION_KEY)))
    await device.storage.setItem(INSTALLATION_KEY, "true");
  await device.secrets.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(device: CredentialDevice): Promise<void> {
  return device.secrets.removeItem(CREDENTIALS_KEY);
}
