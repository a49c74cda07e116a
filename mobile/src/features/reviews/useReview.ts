import type { SavedReview } from "@inchstones/core";
import { DisplayableError, hasErrorCode } from "../../api/requestError";
import type { QueryState } from "../../components/QueryContent";
import { hasKnownMeasure } from "../../hooks/useAllGoals";
import { useEndpointQuery } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

export function useReview(childId: string, id: string): QueryState<SavedReview> & { isUnavailable: boolean } {
  const { data, error, fetchStatus, refetch } = useEndpointQuery(childId, "getSavedReview", {
    params: { id },
  });
  const isUnavailable = hasErrorCode(error, "forbidden");
  const review = isUnavailable ? undefined : data?.review;
  // A review must not silently leave out a goal that this version cannot show.
  if (review?.goals.some(({ goal }) => !hasKnownMeasure(goal))) {
    const updateError = new DisplayableError(t("common.updateApp"));
    return { data: undefined, error: updateError, fetchStatus: "idle", refetch, isUnavailable };
  }
  return { data: review, error, fetchStatus, refetch, isUnavailable };
}
