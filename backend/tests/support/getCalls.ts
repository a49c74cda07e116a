import { endpoints, type Endpoint, type EndpointName } from "@inchstones/core";
import { uniqBy } from "es-toolkit";

/** Keyed by the first segment of the paths that take the records' ids. */
export type RecordsByResource = Record<string, { id: string }[]>;

/** Every GET endpoint, with each record that fits its path, and with each of `queries` that it tells apart. */
export function listGetCalls(recordsByResource: RecordsByResource, queries: object[] = [{}]) {
  return Object.entries<Endpoint>(endpoints)
    .filter(([, { method }]) => method === "GET")
    .flatMap(([name, { path, query: querySchema }]) => {
      const records = path.includes(":")
        ? (recordsByResource[path.split("/")[1]] ?? [])
        : [{ id: undefined }];
      const distinctQueries = querySchema
        ? uniqBy(queries, (query) => JSON.stringify(querySchema.safeParse(query).data))
        : [{}];
      return records.flatMap(({ id }) =>
        distinctQueries.map((query) => ({
          name: name as EndpointName,
          params: { id },
          query,
        })),
      );
    });
}
