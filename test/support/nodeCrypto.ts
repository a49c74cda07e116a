import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from "node:crypto";
import type { DeviceCrypto } from "../../mobile/src/device/types/storage";

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** AES-256-GCM in the combined layout of expo-crypto: IV, ciphertext, tag. */
export const nodeCrypto: DeviceCrypto = {
  generateUuid: randomUUID,
  generateKey: async () => randomBytes(32).toString("base64"),
  async encryptText(key, plaintext, associatedData) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv("aes-256-gcm", Buffer.from(key, "base64"), iv);
    cipher.setAAD(Buffer.from(associatedData));
    return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]).toString(
      "base64",
    );
  },
  async decryptText(key, ciphertext, associatedData) {
    const bytes = Buffer.from(ciphertext, "base64");
    const decipher = createDecipheriv("aes-256-gcm", Buffer.from(key, "base64"), bytes.subarray(0, IV_BYTES));
    decipher.setAAD(Buffer.from(associatedData)).setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  },
};
