import { sql, type SQL } from "drizzle-orm";

export interface PageBounds {
  limit: number;
  /** Bounds the stored text of a page. Its first item is returned whatever its size. */
  maxBytes: number;
}

export interface BoundedPage<Item> {
  items: Item[];
  hasMore: boolean;
}

/** The column that `buildBoundedPageSql` adds. */
export interface BoundedRow {
  hasNext: boolean;
}

/**
 * A relation with the first rows of `candidatesSql` that fit `bounds`.
 * `candidatesSql` selects a `byte_count`, and one row more than the limit. `octet_length` reads only a value's
 * header, so the ciphertexts of the rows that are cut are never loaded.
 */
export function buildBoundedPageSql(candidatesSql: SQL, orderSql: SQL, bounds: PageBounds): SQL {
  return sql`(
    select * from (
      select *, row_number() over ordered as row_number, sum(byte_count) over ordered as total_bytes,
        lead(true, 1, false) over ordered as "hasNext"
      from (${candidatesSql}) as candidate window ordered as (${orderSql})
    ) as numbered
    where row_number = 1 or (row_number <= ${bounds.limit}::int and total_bytes <= ${bounds.maxBytes}::int)
  )`;
}

export function readBoundedPage<Row extends BoundedRow, Item>(
  rows: Row[],
  readRow: (row: Row) => Item,
): BoundedPage<Item> {
  return { items: rows.map(readRow), hasMore: rows.at(-1)?.hasNext ?? false };
}
