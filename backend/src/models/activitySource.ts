import type { Membership } from "@inchstones/core";
import type { RecordOf, RowOf, TableNameWith } from "./declaredTables";
import type { ScalarColumn, UntypedRow } from "./recordFilter";

type SourceTableName = TableNameWith<{ id: string; childId: string }>;

interface SourceDefinition<Name, Row, Fields> {
  /** Each row is one item, for those whom the table's declared scope lets read it. */
  tableName: Name;
  /** The item's id, if it is not the row's. Rows that share it are one item, which has no text. */
  itemIdColumn?: ScalarColumn<Row>;
  /** When the server received it. Index the table on `childId` and this column. */
  arrivalColumn: ScalarColumn<Row>;
  /** Whose work it is. A row is no news to this user, nor to anyone once the user is purged. */
  actorColumn: ScalarColumn<Row>;
  where: Partial<Pick<Row, ScalarColumn<Row>>>;
  /**
   * For a table with a joined scope: the condition that the row `changed` concerns one of the goals that `goalIdsSql`
   * selects, which are those that a scoped member can see. The in-memory model needs a case for it.
   */
  buildGoalMatchSql?: (goalIdsSql: string) => string;
  /** A further condition on the row `changed` and the membership `m`. The in-memory model needs a case for it. */
  conditionSql?: string;
  /** The item is listed first, however old it is. */
  awaitsAnswer?: true;
  describeRecord?(record: Fields, reader: Membership): { text: string; variant?: string };
}

/** A definition as the code that serves every source sees it. */
export type ActivitySource = SourceDefinition<SourceTableName, UntypedRow, object>;

export function defineActivitySource<Name extends SourceTableName>(
  definition: SourceDefinition<Name, RowOf<Name>, RecordOf<Name>>,
): ActivitySource {
  return definition as unknown as ActivitySource;
}
