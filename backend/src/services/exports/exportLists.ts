import { pick } from "es-toolkit";
import { DECLARED_TABLES, type TableName, type UntypedList } from "../../models/declaredTables";
import { buildReadFilters, type RecordReader } from "../../models/readScope";
import type { UntypedRow } from "../../models/recordFilter";
import type { ListQuery, RecordModel } from "../../models/recordModel";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";

/** An export holds one page in memory, and no database connection while it waits for a slow client. */
export const EXPORT_PAGE_SIZE = 100;

type NamedList = UntypedList & { name: TableName };

/** The tables that declare a list of their own in the JSON export. */
export const EXPORTED_LISTS: NamedList[] = DECLARED_TABLES.flatMap(({ name, export: part }) =>
  part !== "omitted" && "fields" in part ? { name, ...part } : [],
);

export async function* generateRecordPages<Row, Fields extends ListQuery<Row>["after"]>(
  model: RecordModel<Row, Fields>,
  query: ListQuery<NoInfer<Row>>,
): AsyncGenerator<Fields[]> {
  let after: Fields | undefined;
  do {
    const page = await model.listRecords({ ...query, after, limit: EXPORT_PAGE_SIZE });
    yield page;
    after = page[EXPORT_PAGE_SIZE - 1];
  } while (after);
}

async function addAuthorNames(context: ServiceContext, items: UntypedRow[]): Promise<object[]> {
  const getAuthorId = (item: UntypedRow): string | null => item.authorId as string | null;
  const getDisplayName = await loadDisplayNames(context, items.map(getAuthorId));
  return items.map((item) => ({ ...item, authorName: getDisplayName(getAuthorId(item)) }));
}

export async function* generateListPages(
  context: ServiceContext,
  reader: RecordReader,
  { name, fields, orderBy, where }: NamedList,
): AsyncGenerator<object[]> {
  const pages = generateRecordPages(context.store.getUntypedModel(name), {
    where: { ...where, childId: reader.membership.childId },
    anyOf: buildReadFilters(name, reader),
    orderBy: [orderBy, "id"],
  });
  for await (const page of pages) {
    const items = page.map((record) => pick(record, fields));
    yield fields.includes("authorId") ? await addAuthorNames(context, items) : items;
  }
}

/** The pages of each declared list, by table name. */
export function generateExportedLists(
  context: ServiceContext,
  reader: RecordReader,
): Record<string, AsyncIterable<object[]>> {
  return Object.fromEntries(
    EXPORTED_LISTS.map((list) => [list.name, generateListPages(context, reader, list)]),
  );
}
