import type { Filter, ScalarColumn } from "./recordFilter";
import type { DecryptedRow } from "./tables/columns";

export type MemberGroup = "circle" | "allAreas" | "parents" | "owner";

/** Some members of the circle of a row's child. Each kind is offered only to a table with the columns that it reads. */
export type Readers<Row> =
  | MemberGroup
  | { user: ScalarColumn<Row> }
  | (Row extends { areaKey: string | null } ? "area" : never)
  // Those who can see the goal's area as it is now.
  | (Row extends { goalId: string | null } ? "goal" : never)
  // The audience that the author chose, and the author.
  | (Row extends AudienceColumns ? "audience" : never);

export interface AudienceColumns {
  audience: "circle" | "area" | "parents";
  areaKey: string | null;
  authorId: string | null;
}

/** For a table whose child or readers take a join. It needs its own model, and a case in the in-memory revisions. */
export interface JoinedScope {
  /** Selects `(child id, audience key)` for the rows of the relation `changed`. See `readScope.ts` for the keys. */
  audiencesSql: string;
  /** Set if the write of a parent row already counts each insert and update. */
  countsOnlyDeletes?: true;
}

/** The parts of the JSON export that `exportService.ts` builds by hand. */
export type ExportSection = "child" | "members" | "careAreas" | "goals" | "sessions" | "posts" | "reviews";

/** An array under the table's name, of the rows that the caller may read. `authorId` also gives `authorName`. */
export interface ExportedList<Row, Fields> {
  fields: (keyof Fields & string)[];
  /** A column that is never null. Index the table on `childId`, this column and `id`. */
  orderBy: ScalarColumn<Row>;
  where?: Filter<Row>;
}

export type AuthorPurge<Fields> =
  // The row stays whole, as the work of a former member.
  | "keep"
  | "delete"
  // The row stays, with these values and no author.
  | { erase: Partial<Fields>; unlessUserChose?: "keepPosts" };

interface Rules<Row, Fields> {
  /**
   * Who may read a row: anyone among these readers. It filters lists and the export, and decides whose revision of
   * the child a write moves. It is empty if the table is no part of what members read of a child.
   */
  scope: (Row extends { childId: string | null } ? Readers<Row>[] : []) | JoinedScope;
  export:
    | "omitted"
    | { within: ExportSection }
    | (Row extends { id: string; childId: string } ? ExportedList<Row, Fields> : never);
  /** Without an `authorId`, the actions of the table's foreign keys to `users` are all that a purge does. */
  onAuthorPurge: Row extends { id: string; authorId: string | null } ? AuthorPurge<Fields> : "foreignKeys";
}

/** Every table `x` of the schema needs one, exported as `xDeclaration`. `Content` is what its ciphertext holds. */
export type TableDeclaration<Table extends { $inferSelect: object }, Content = never> = Table extends {
  ciphertext: unknown;
}
  ? Rules<Table["$inferSelect"], DecryptedRow<Table, Content>> & {
      /** What a row reads as if its ciphertext is damaged. */
      placeholder: Content;
    }
  : Rules<Table["$inferSelect"], Table["$inferSelect"]>;
