import { inArray, sql, type Column, type SQL } from "drizzle-orm";
import type { Scalar } from "./recordFilter";

/** Like `inArray`, but with one parameter for the whole list. One for each value costs more than the query. */
export function buildListCondition(column: Column, values: readonly Scalar[]): SQL {
  // PostgreSQL reads a list of one as an equality, after which an index can supply the order.
  return values.length > 1 ? sql`${column} = any(${sql.param(values)})` : inArray(column, [...values]);
}
