import { createSecretKey, randomBytes } from "node:crypto";
import { getTableName } from "drizzle-orm";
import fc from "fast-check";
import { ENCRYPTED_TABLES } from "../src/models/keyRotation";
import {
  buildPlaceholderContent,
  UNREADABLE_TEXT,
  UnreadableRecordError,
} from "../src/models/placeholderContent";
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
  expect(cipher.decryptContent(children, { ...row, id: "row-2" })).toEqual(buildPlaceholderContent(children));
});

test("a ciphertext copied to another table does not decrypt", () => {
  expect(cipher.decryptContent(goals, row)).toEqual(buildPlaceholderContent(goals));
});

test("a change to any byte is detected", () => {
  for (const index of row.ciphertext.keys()) {
    const ciphertext = Buffer.from(row.ciphertext);
    ciphertext[index] ^= 1;
    expect(cipher.decryptContent(children, { ...row, ciphertext })).toEqual(
      buildPlaceholderContent(children),
    );
  }
});

test("a ciphertext truncated at any length is unreadable", () => {
  for (const length of row.ciphertext.keys()) {
    const ciphertext = row.ciphertext.subarray(0, length);
    expect(cipher.decryptContent(children, { ...row, ciphertext })).toEqual(
      buildPlaceholderContent(children),
    );
  }
});

test("a placeholder cannot be encrypted", () => {
  const edited = { ...buildPlaceholderContent(children), notes: "Allergy: peanuts" };

  expect(() => cipher.encryptContent(children, row.id, edited)).toThrow(UnreadableRecordError);
});

test("a placeholder whose text is retyped is stored as readable content", () => {
  const ciphertext = cipher.encryptContent(children, row.id, {
    ...buildPlaceholderContent(children),
    ...content,
  });

  expect(cipher.decryptContent(children, { ...row, ciphertext })).toEqual({
    ...content,
    dob: null,
    notes: "",
  });
});

/** These hold no text to show. Their readers check the `unreadable` flag or a null. */
const TABLES_WITHOUT_TEXT = ["file_chunks", "review_snapshots", "second_factors"];
const TEXT_TABLES = ENCRYPTED_TABLES.filter((table) => !TABLES_WITHOUT_TEXT.includes(getTableName(table)));

test.each(TEXT_TABLES.map((table) => [getTableName(table), table]))(
  "%s has a placeholder",
  (_name, table) => {
    expect(Object.values(buildPlaceholderContent(table))).toContain(UNREADABLE_TEXT);
  },
);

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
