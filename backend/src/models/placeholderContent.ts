import { isDeepStrictEqual } from "node:util";
import { listTranslations } from "@inchstones/core";
import type { Table } from "drizzle-orm";
import { intersection } from "es-toolkit";
import { DECLARED_TABLES } from "./declaredTables";
import { UNREADABLE_TEXT } from "./tables/columns";

export { UNREADABLE_TEXT };

/** Thrown by a write that would replace a damaged ciphertext with its placeholder. */
export class UnreadableRecordError extends Error {}

export function buildPlaceholderContent(table: Table): object {
  const placeholder = DECLARED_TABLES.find((declared) => declared.table === table)?.placeholder;
  return { ...structuredClone(placeholder), unreadable: true };
}

/** Whether `content` still has every value of the placeholder that it was read as. */
export function isPlaceholderContent(table: Table, content: object): boolean {
  return isDeepStrictEqual({ ...content }, { ...content, ...buildPlaceholderContent(table) });
}

/** Returns `content` as it is stored. Content read as a placeholder can be stored only once all its text is retyped. */
export function omitUnreadableFlag({ unreadable, ...content }: { unreadable?: true }): object {
  if (
    unreadable &&
    intersection<unknown>(Object.values(content), listTranslations("labels.unreadable")).length > 0
  )
    throw new UnreadableRecordError();
  return content;
}
