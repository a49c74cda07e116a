import { createCipheriv, createDecipheriv, randomBytes, type KeyObject } from "node:crypto";
import { getTableName, type Table } from "drizzle-orm";
import type { Logger } from "pino";
import { buildPlaceholderContent, omitUnreadableFlag } from "./placeholderContent";

export interface DataKey {
  id: string;
  key: KeyObject;
}

export interface EncryptedRow {
  id: string;
  ciphertext: Buffer;
}

/**
 * AES-256-GCM over the JSON of a record's personal fields, authenticated with its table name and row id.
 * Layout: key id length (1 byte), key id, IV (12 bytes), encrypted JSON, tag (16 bytes).
 */
export interface RecordCipher {
  /** The first bytes of every ciphertext made with the newest key. */
  currentKeyPrefix: Buffer;
  encryptContent(table: Table, rowId: string, content: object): Buffer;
  /** A damaged ciphertext is logged, and gives a placeholder with `unreadable` set. A missing key throws. */
  decryptContent<Content>(table: Table, row: EncryptedRow): Content & { unreadable?: true };
}

const ALGORITHM = "aes-256-gcm";
const IV_BYTES = 12;
const TAG_BYTES = 16;
const KEY_ID = /^[\w.-]{1,32}$/;

function buildAssociatedData(table: Table, rowId: string): Buffer {
  return Buffer.from(`${getTableName(table)}:${rowId}`);
}

function getIvOffset(ciphertext: Buffer): number {
  return 1 + (ciphertext[0] ?? 0);
}

/** Returns undefined if `ciphertext` is too damaged to name a key. */
export function readKeyId(ciphertext: Buffer): string | undefined {
  if (ciphertext.length <= getIvOffset(ciphertext) + IV_BYTES + TAG_BYTES) return undefined;
  const keyId = ciphertext.toString("utf8", 1, getIvOffset(ciphertext));
  return KEY_ID.test(keyId) ? keyId : undefined;
}

/** Returns undefined if `row` does not authenticate with `dataKey`. */
function decryptJson(
  { id: keyId, key }: DataKey,
  table: Table,
  { id, ciphertext }: EncryptedRow,
): string | undefined {
  const ivOffset = 1 + keyId.length;
  const dataOffset = ivOffset + IV_BYTES;
  try {
    const decipher = createDecipheriv(ALGORITHM, key, ciphertext.subarray(ivOffset, dataOffset))
      .setAAD(buildAssociatedData(table, id))
      .setAuthTag(ciphertext.subarray(-TAG_BYTES));
    const json = decipher.update(ciphertext.subarray(dataOffset, -TAG_BYTES));
    // GCM has no final block; final() only verifies the tag.
    decipher.final();
    return json.toString();
  } catch {
    return undefined;
  }
}

/** `dataKeys` is ordered newest first. The newest key encrypts; any of them decrypts. */
export function createRecordCipher(dataKeys: [DataKey, ...DataKey[]], logger?: Logger): RecordCipher {
  const [currentKey] = dataKeys;
  const keysById = new Map(dataKeys.map((dataKey) => [dataKey.id, dataKey]));
  const currentKeyId = Buffer.from(currentKey.id);
  const currentKeyPrefix = Buffer.concat([Buffer.of(currentKeyId.length), currentKeyId]);

  function decryptWithNamedKey(table: Table, row: EncryptedRow): string | undefined {
    const keyId = readKeyId(row.ciphertext);
    if (!keyId) return undefined;
    const dataKey = keysById.get(keyId);
    if (dataKey) return decryptJson(dataKey, table, row);
    // If a known key authenticates the row, then no key is missing and the damage is in the key id.
    if (dataKeys.some((candidate) => decryptJson(candidate, table, row))) return undefined;
    logger?.error({ table: getTableName(table), rowId: row.id, keyId }, "data key missing");
    // The logger keeps `code` and drops the message.
    throw Object.assign(new Error(`DATA_KEYS has no key with id "${keyId}"`), { code: "DATA_KEY_MISSING" });
  }

  return {
    currentKeyPrefix,

    encryptContent(table, rowId, content) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(ALGORITHM, currentKey.key, iv).setAAD(buildAssociatedData(table, rowId));
      const encrypted = cipher.update(JSON.stringify(omitUnreadableFlag(content)), "utf8");
      return Buffer.concat([currentKeyPrefix, iv, encrypted, cipher.final(), cipher.getAuthTag()]);
    },

    decryptContent(table, row) {
      const json = decryptWithNamedKey(table, row);
      if (json !== undefined) return JSON.parse(json);
      logger?.error({ table: getTableName(table), rowId: row.id }, "record unreadable");
      return buildPlaceholderContent(table);
    },
  };
}
