import "./support/nativeModules";
import { deviceCrypto } from "../src/device/phone/crypto";

test("decryptText returns exactly the encrypted text", async () => {
  const plaintext = JSON.stringify({ note: "語 🙂" });
  const key = await deviceCrypto.generateKey();

  const ciphertext = await deviceCrypto.encryptText(key, plaintext, "session/1");

  expect(await deviceCrypto.decryptText(key, ciphertext, "session/1")).toBe(plaintext);
});
