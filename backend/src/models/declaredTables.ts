import { is } from "drizzle-orm";
import { PgTable } from "drizzle-orm/pg-core";
import type { UntypedFilter } from "./recordFilter";
import * as schema from "./schema";
import type { AuthorPurge, ExportSection, JoinedScope, MemberGroup } from "./tableDeclaration";
import type { DecryptedRow } from "./tables/columns";

type Schema = typeof schema;

export type TableName = { [Name in keyof Schema]: Schema[Name] extends PgTable ? Name : never }[keyof Schema];

/** The columns of a table, which are all that a query can filter or order by. */
export type RowOf<Name extends TableName> = Schema[Name]["$inferSelect"];

/** A row as models return it: decrypted, if its table is encrypted. */
export type RecordOf<Name extends TableName> = Schema[`${Name}Declaration`] extends {
  placeholder: infer Content;
}
  ? DecryptedRow<Schema[Name], Content>
  : RowOf<Name>;

export type TableNameWith<Columns> = {
  [Name in TableName]: RowOf<Name> extends Columns ? Name : never;
}[TableName];

export type UntypedReaders = MemberGroup | "area" | "goal" | "audience" | { user: string };

export interface UntypedList {
  fields: string[];
  orderBy: string;
  where?: UntypedFilter;
}

/** A `TableDeclaration` as the code that serves every table sees it. */
export interface DeclaredTable {
  name: TableName;
  table: PgTable;
  scope: UntypedReaders[] | JoinedScope;
  export: "omitted" | { within: ExportSection } | UntypedList;
  onAuthorPurge: "foreignKeys" | AuthorPurge<object>;
  placeholder?: object;
}

export function getDeclaredTable(name: TableName): DeclaredTable {
  // A compile error here names a table whose declaration is missing.
  return { name, table: schema[name], ...schema[`${name}Declaration`] };
}

export const DECLARED_TABLES: DeclaredTable[] = Object.entries(schema)
  .filter(([, value]) => is(value, PgTable))
  .map(([name]) => getDeclaredTable(name as TableName));
