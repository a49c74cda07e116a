import { describeAreaScope, type ReviewRequest } from "@inchstones/core";
import { useMemo } from "react";
import { DisplayableError } from "../../api/requestError";
import { getQueryStatus, type QueryState } from "../../components/QueryContent";
import { buildReviewPack, type ReviewPack } from "../../features/pack/reviewPack";
import { hasKnownMeasure } from "../../hooks/useAllGoals";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointQuery } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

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
    t,
  );
  // A pack must not silently leave out a goal that this version cannot show.
  const needsUpdate = review?.goals.some(({ goal }) => !hasKnownMeasure(goal));
  const data = useMemo(
    () => (review && !needsUpdate ? buildReviewPack({ review, child, areas, areasLabel }) : undefined),
    [review, needsUpdate, child, areas, areasLabel],
  );
  if (needsUpdate) {
    const error = new DisplayableError(t("common.updateApp"));
    return { data: undefined, error, fetchStatus: "idle", refetch: query.refetch };
  }
  return { data, ...getQueryStatus(query, data), refetch: query.refetch };
}
