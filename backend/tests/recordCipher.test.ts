import { createSecretKey, randomBytes } from "node:crypto";
import fc from "fast-check";
import { createRecordCipher, readKeyId } from "../src/models/recordCipher";
import { children, goals } from "../src/models/schema";

const oldKey = { id: "old", key: createSecretKey(randomBytes(32)) };
const newKey = { id: "new", key: createSecretKey(randomBytes(32)) };
const cipher = createRecordCipher([oldKey]);
const content = { firstName: "Robin" };
const row = { id: "row-1", ciphertext: cipher.encryptContent(children, "row-1", content) };

test("any text round-trips, NULs and lone surrogates included", () => {
  const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), (notes) => {
      const ciphertext = cipher.encryptContent(children, "row-1", { notes });
      expect(cipher.decryptContent(children, { id: "row-1", ciphertext })).toEqual({ notes });
    }),
    { seed: 1 },
  );
});

test("equal content never gives the same ciphertext, over several blocks of IVs", () => {
  const ciphertexts = Array.from({ length: 2000 }, () =>
    cipher.encryptContent(children, row.id, content).toString("hex"),
  );

  expect(new Set(ciphertexts).size).toBe(ciphertexts.length);
});

test("a ciphertext copied to another row does not decrypt", () => {
  expect(() => cipher.decryptContent(children, { ...row, id: "row-2" })).toThrow("unable to authenticate");
});

test("a ciphertext copied to another table does not decrypt", () => {
  expect(() => cipher.decryptContent(goals, row)).toThrow("unable to authenticate");
});

test("a change to any byte is detected", () => {
  for (const index of row.ciphertext.keys()) {
    const ciphertext = Buffer.from(row.ciphertext);
    ciphertext[index] ^= 1;
    expect(() => cipher.decryptContent(children, { ...row, ciphertext })).toThrow();
  }
});

test("the first key encrypts", () => {
  expect(readKeyId(createRecordCipher([newKey, oldKey]).encryptContent(children, row.id, content))).toBe(
    "new",
  );
});

test("a later key still decrypts", () => {
  expect(createRecordCipher([newKey, oldKey]).decryptContent(children, row)).toEqual(content);
});

test("a missing key is named", () => {
  expect(() => createRecordCipher([newKey]).decryptContent(children, row)).toThrow('no key with id "old"');
});
