import type { SavedReview } from "@inchstones/core";
import type { ReactNode } from "react";
import { Page } from "../../components/Page";
import { QueryStatus } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { useReview } from "../../features/reviews/useReview";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { UnsavedTextNotice } from "./UnsavedTextNotice";

interface ReviewLoaderProps {
  reviewId: string;
  children(review: SavedReview): ReactNode;
}

/** Shows a page of its own while the review is loading, withdrawn or not shared with the user. */
export function ReviewLoader({ reviewId, children }: ReviewLoaderProps): ReactNode {
  const query = useReview(useCurrentChild().id, reviewId);
  if (query.data && query.data.status !== "withdrawn") return children(query.data);

  const reason = query.data ? "withdrawn" : query.isUnavailable && "unavailable";
  return (
    <Page title={t("reviews.screen.title")}>
      {reason ? (
        <>
          <UnsavedTextNotice reviewId={reviewId} canSave={false} />
          <StatusMessage
            icon="document-text-outline"
            tone="neutral"
            title={t(`reviews.screen.${reason}Title`)}
            message={t(`reviews.screen.${reason}Message`)}
          />
        </>
      ) : (
        <QueryStatus query={query} />
      )}
    </Page>
  );
}
