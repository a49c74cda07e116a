import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { countUtf8Bytes } from "../../utils/byteLength";
import { getQueryCachePolicy } from "./cachedQueries";
import { keepFirstPage } from "./pages";

export type PersistedQuery = PersistedClient["clientState"]["queries"][number];

interface SerializedQuery {
  json: string;
  byteCount: number;
}

/** Keyed by query data, so that a write serializes only the queries that were fetched since the last one. */
const serializedQueries = new WeakMap<object, SerializedQuery & { version: string }>();

function serializeQuery({ queryKey, queryHash, state, ...rest }: PersistedQuery): SerializedQuery {
  const data = state.data as object;
  const version = `${queryHash}/${state.dataUpdatedAt}/${state.isInvalidated}`;
  const memoized = serializedQueries.get(data);
  if (memoized?.version === version) return memoized;

  // A query whose latest refetch failed still has data, and is restored without the error.
  const successState = { status: "success", error: null, fetchFailureReason: null, fetchMeta: null };
  const storedState = { ...state, ...successState, data: keepFirstPage(data) };
  const json = JSON.stringify({ ...rest, queryKey, queryHash, state: storedState });
  const serialized = { json, byteCount: countUtf8Bytes(json), version };
  serializedQueries.set(data, serialized);
  return serialized;
}

function getPriority({ queryKey }: PersistedQuery): number {
  return getQueryCachePolicy(queryKey).priority ?? 0;
}

/** The JSON of a PersistedClient with as many of its queries as fit in `maxBytes`. */
export function serializeCache(
  { buster, timestamp, clientState }: PersistedClient,
  maxBytes: number,
): string {
  const prefix = `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":{"mutations":[],"queries":[`;
  const suffix = "]}}";
  const queries = [...clientState.queries].sort(
    (a, b) => getPriority(b) - getPriority(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );

  const includedQueries: string[] = [];
  let remainingBytes = maxBytes - prefix.length - suffix.length;
  for (const { json, byteCount } of queries.map(serializeQuery)) {
    const bytesWithSeparator = byteCount + 1;
    if (bytesWithSeparator > remainingBytes) continue;
    includedQueries.push(json);
    remainingBytes -= bytesWithSeparator;
  }
  return prefix + includedQueries.join(",") + suffix;
}
