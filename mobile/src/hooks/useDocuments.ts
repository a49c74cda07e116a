import type { ChildDocument } from "@inchstones/core";
import type { Pager } from "../components/Page";
import type { QueryState } from "../components/QueryContent";
import { useCurrentChild } from "./useChildren";
import { useEndpointPages } from "./useEndpoint";

export function useDocuments(): { documents: ChildDocument[]; query: QueryState<unknown> & Pager } {
  const { id } = useCurrentChild();
  const query = useEndpointPages(id, "listDocuments", { params: { id } });
  return { documents: query.data?.pages.flatMap((page) => page.documents) ?? [], query };
}
