import { isPlainObject } from "es-toolkit";

export type Scalar = string | number | boolean | Date;

/** As in SQL, a null value meets none of these. */
export interface Comparison<Value = Scalar> {
  in?: readonly Value[];
  gt?: Value;
  gte?: Value;
  lt?: Value;
  lte?: Value;
}

export type ScalarColumn<Row> = {
  [Column in keyof Row & string]: Row[Column] extends Scalar | null ? Column : never;
}[keyof Row & string];

/** A row matches if each column equals its value or meets its comparison. An undefined condition is ignored. */
export type Filter<Row> = {
  [Column in ScalarColumn<Row>]?: Row[Column] | Comparison<NonNullable<Row[Column]>>;
};

export type UntypedRow = Record<string, Scalar | null>;
export type UntypedFilter = Filter<UntypedRow>;

export function isComparison(condition: UntypedFilter[string]): condition is Comparison {
  return isPlainObject(condition);
}

function meetsCondition(value: Scalar | null, condition: UntypedFilter[string]): boolean {
  if (condition === undefined) return true;
  if (!isComparison(condition)) return value?.valueOf() === condition?.valueOf();
  const { in: values, gt, gte, lt, lte } = condition;
  if (value === null) return Object.values(condition).every((operand) => operand === undefined);
  return (
    (values === undefined || values.some((candidate) => candidate.valueOf() === value.valueOf())) &&
    (gt === undefined || value > gt) &&
    (gte === undefined || value >= gte) &&
    (lt === undefined || value < lt) &&
    (lte === undefined || value <= lte)
  );
}

export function matchesFilter(row: object, filter: UntypedFilter): boolean {
  return Object.entries(filter).every(([column, condition]) =>
    meetsCondition((row as UntypedRow)[column] ?? null, condition),
  );
}
