import { toByteArray } from "base64-js";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData, randomUUID } from "expo-crypto";
import type { DeviceCrypto } from "../types/storage";

const encoder = new TextEncoder();

export const deviceCrypto: DeviceCrypto = {
  generateUuid: randomUUID,

  generateKey: async () => (await AESEncryptionKey.generate()).encoded("base64"),

  async encryptText(key, plaintext, associatedData) {
    const options = { additionalData: encoder.encode(associatedData) };
    const encrypted = await aesEncryptAsync(
      encoder.encode(plaintext),
      await AESEncryptionKey.import(key, "base64"),
      options,
    );
    return encrypted.combined("base64");
  },

  async decryptText(key, ciphertext, associatedData) {
    // On Android, `fromCombined` accepts bytes but not base64.
    const encrypted = AESSealedData.fromCombined(toByteArray(ciphertext));
    const options = { additionalData: encoder.encode(associatedData) };
    const bytes = await aesDecryptAsync(encrypted, await AESEncryptionKey.import(key, "base64"), options);
    // Before Android 10, `bytes` ends with `tagSize` zeros after the plaintext.
    const plaintextSize = encrypted.combinedSize - encrypted.ivSize - encrypted.tagSize;
    return new TextDecoder().decode(bytes.subarray(0, plaintextSize));
  },
};
