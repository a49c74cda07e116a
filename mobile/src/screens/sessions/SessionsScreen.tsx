import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { FilterPicker } from "../../components/FilterPicker";
import { Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { ListPage } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { useAllGoals } from "../../hooks/useAllGoals";
import { usePermission } from "../../hooks/useChildren";
import { useEndpointQuery, useRefresh } from "../../hooks/useEndpoint";
import { useSessionRows, type SessionFilter } from "../../hooks/useSessions";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { SessionCard } from "./SessionCard";

/** Includes the authors of the cached sessions, so that the filter has options while offline. */
function useAuthorNamesById(childId: string): Map<string, string> {
  const sessions = useSessionRows(childId).data ?? [];
  const authors =
    useEndpointQuery(childId, "listSessionAuthors", { params: { id: childId } }).data?.authors ?? [];
  const namesById = new Map(authors.map(({ id, displayName }) => [id, displayName]));
  for (const { authorId, authorName } of sessions) if (authorId) namesById.set(authorId, authorName);
  return namesById;
}

export function SessionsScreen({ navigation, route }: ScreenProps<"Sessions">): ReactNode {
  const { childId } = route.params;
  const canLog = usePermission("logSession");
  const refreshData = useRefresh(childId);
  const [filter, setFilter] = useState<SessionFilter>({ goalId: route.params.goalId });
  const list = useSessionRows(childId, filter);
  const goals = useAllGoals(childId).data?.goals ?? [];
  const authorNamesById = useAuthorNamesById(childId);

  const sessions = list.data ?? [];
  const { goalId, authorId } = filter;
  const isFiltered = Boolean(goalId ?? authorId);

  const emptyState = isFiltered ? (
    <StatusMessage
      icon="filter"
      tone="neutral"
      title={t("sessions.filter.emptyTitle")}
      message={t("sessions.filter.emptyMessage")}
    >
      <ActionButton label={t("sessions.filter.clear")} variant="tinted" onPress={() => setFilter({})} />
    </StatusMessage>
  ) : (
    <StatusMessage
      icon="document-text-outline"
      title={t("sessions.empty.title")}
      message={canLog ? t("sessions.empty.forAuthor") : t("sessions.empty.forViewer")}
    />
  );

  return (
    <ListPage
      title={t("sessions.title")}
      addAction={
        canLog && {
          label: t("common.logSession"),
          onPress: () => navigation.navigate("LogSession", { childId }),
        }
      }
      onRefresh={refreshData}
      hasColumns
      items={sessions}
      pager={list}

      renderItem={(session) => <SessionCard session={session} goals={goals} goalId={goalId} />}
      emptyContent={<QueryContent query={list}>{() => emptyState}</QueryContent>}
    >
      {(isFiltered || sessions.length > 0) && (
        <Row wrap>
          <FilterPicker
            title={t("sessions.filter.byGoal")}
            unfilteredLabel={t("sessions.filter.allGoals")}
            options={goals.map(({ id, title }) => ({ value: id, label: title }))}
            value={goalId}
            onChange={(value) => setFilter({ authorId, goalId: value })}
          />
          <FilterPicker
            title={t("sessions.filter.byAuthor")}
            unfilteredLabel={t("sessions.filter.everyone")}
            options={[...authorNamesById].map(([value, label]) => ({ value, label }))}
            value={authorId}
            onChange={(value) => setFilter({ goalId, authorId: value })}
          />
        </Row>
      )}
      {list.needsConnectionForOlder && sessions.length > 0 && (
        <Notice icon="cloud-offline-outline" message={t("sessions.olderNeedConnection")} />
      )}
    </ListPage>
  );
}
