import { createInstantField, idField } from "@inchstones/core";
import { z } from "zod";
import type { BoundedPage } from "../models/boundedPage";
import { createFieldError } from "./serviceError";

type CursorKey = (string | number)[];

const SEPARATOR = "_";

/** The key of a list that is ordered by an instant and then by id. */
export const instantCursorSchema = z.tuple([createInstantField("fields.cursor"), idField]);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function addNextCursor<Item>(
  { items, hasMore }: BoundedPage<Item>,
  getCursorKey: (item: Item) => CursorKey,
): Page<Item> {
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && hasMore ? getCursorKey(lastItem).join(SEPARATOR) : null };
}

/** `rows` must be fetched with `limit + 1`; the extra row shows that there is another page. */
export function buildPage<Item>(
  rows: Item[],
  limit: number,
  getCursorKey: (item: Item) => CursorKey,
): Page<Item> {
  return addNextCursor({ items: rows.slice(0, limit), hasMore: rows.length > limit }, getCursorKey);
}

/** Parses a `nextCursor`. `keySchema` is a tuple schema over its parts as strings. */
export function parseCursor<Key>(keySchema: z.ZodType<Key>, cursor: string | undefined): Key | undefined {
  if (!cursor) return undefined;
  const result = keySchema.safeParse(cursor.split(SEPARATOR));
  if (!result.success) throw createFieldError("cursor", "errors.invalidCursor");
  return result.data;
}
