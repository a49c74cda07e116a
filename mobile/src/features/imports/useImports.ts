import type { Import } from "@inchstones/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEndpointQuery } from "../../hooks/useEndpoint";

export function useImports(childId: string): UseQueryResult<{ imports: Import[] }> {
  return useEndpointQuery(childId, "listImports", { params: { id: childId } });
}
