/** The keychain or keystore. Keys may hold only letters, digits, ".", "-" and "_". */
export interface SecretStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Unencrypted storage. `setItem` rejects when the device is full. */
export interface KeyValueStorage extends SecretStorage {
  getAllKeys(): Promise<readonly string[]>;
}

/** AES-256-GCM. Keys and ciphertexts are base64. */
export interface DeviceCrypto {
  generateUuid(): string;
  generateKey(): Promise<string>;
  encryptText(key: string, plaintext: string, associatedData: string): Promise<string>;
  decryptText(key: string, ciphertext: string, associatedData: string): Promise<string>;
}
