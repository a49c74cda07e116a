export interface TableRow {
  label: string;
  detail?: string;
  values: string[];
}

export interface Table {
  labelHeading: string;
  valueHeadings: string[];
  rows: TableRow[];
}

/** A row as one phrase, for plain text and for phone screen readers, which cannot navigate a table. */
export function describeTableRow({ label, detail, values }: TableRow, valueHeadings: string[]): string {
  const cells = values.map((value, index) => `${valueHeadings[index]} ${value}`);
  return `${detail ? `${label} (${detail})` : label}: ${cells.join(", ")}`;
}
