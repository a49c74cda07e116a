import { describeAreaScope, hasPermission, type ReviewSummary } from "@inchstones/core";
import type { ReactNode } from "react";
import { ItemRow } from "../../components/ItemRow";
import { Row } from "../../components/Layout";
import { ListPage } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { StatusTag } from "../../components/StatusTag";
import { formatDate } from "../../format/dates";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointQuery, useRefresh } from "../../hooks/useEndpoint";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

const STATUS_STYLES = {
  draft: { tone: "warning", icon: "create-outline" },
  issued: { tone: "success", icon: "checkmark-circle-outline" },
  withdrawn: { tone: "neutral", icon: "close-circle-outline" },
} as const;

function ReviewRow({ review }: { review: ReviewSummary }): ReactNode {
  const { id, childId, from, to, areaKeys, status } = review;
  const navigation = useAppNavigation();
  const areas = useCareAreas();
  return (
    <RowGroup>
      <ItemRow
        icon="document-text-outline"
        title={t("reviews.period", { from: formatDate(from), to: formatDate(to) })}
        subtitle={describeAreaScope(areaKeys, areas, t)}
        onPress={() => navigation.navigate("Review", { childId, reviewId: id })}
      >
        <Row>
          <StatusTag label={t(`reviews.status.${status}`)} {...STATUS_STYLES[status]} />
        </Row>
      </ItemRow>
    </RowGroup>
  );
}

export function ReviewsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, membership } = useCurrentChild();
  const query = useEndpointQuery(childId, "listReviews", { params: { id: childId } });
  const refreshData = useRefresh(childId);

  return (
    <ListPage
      title={t("reviews.title")}
      items={query.data?.reviews ?? []}
      renderItem={(review) => <ReviewRow review={review} />}
      onRefresh={refreshData}
      emptyContent={
        <QueryContent query={query}>
          {() => (
            <StatusMessage
              icon="document-text-outline"
              title={t("reviews.list.emptyTitle")}
              message={t("reviews.list.emptyMessage")}
            />
          )}
        </QueryContent>
      }
      addAction={
        hasPermission(membership, "manageGoals") && {
          label: t("reviews.editor.start"),
          onPress: () => navigation.navigate("NewReview", { childId }),
        }
      }
    />
  );
}
