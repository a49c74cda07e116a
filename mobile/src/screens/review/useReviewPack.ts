import { describeAreaScope, type ReviewRequest } from "@inchstones/core";
import { useMemo } from "react";
import { getQueryStatus, type QueryState } from "../../components/QueryContent";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointQuery } from "../../hooks/useEndpoint";
import { buildReviewPack, type ReviewPack } from "./reviewPack";

/** Only the key of the disabled query; it is never sent. */
const EMPTY_REQUEST: ReviewRequest = { from: "", to: "", areaKeys: [] };

/** Loads nothing while `request` is undefined. */
export function useReviewPack(request: ReviewRequest | undefined): QueryState<ReviewPack> {
  const child = useCurrentChild();
  const areas = useCareAreas();
  const body = request ?? EMPTY_REQUEST;
  const query = useEndpointQuery(
    child.id,
    "getReview",
    { params: { id: child.id }, body },
    { enabled: request !== undefined },
  );

  const review = query.data;
  const areasLabel = describeAreaScope(
    body.areaKeys.length > 0 ? body.areaKeys : child.membership.areaScope,
    areas,
  );
  const data = useMemo(
    () => review && buildReviewPack({ review, child, areas, areasLabel }),
    [review, child, areas, areasLabel],
  );
  return { data, ...getQueryStatus(query, data), refetch: query.refetch };
}
