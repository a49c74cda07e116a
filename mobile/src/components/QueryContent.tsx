import type { FetchStatus } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { t } from "../i18n";
import { ActionButton } from "./ActionButton";
import { SkeletonCards, type SkeletonShape } from "./SkeletonCards";
import { StatusMessage } from "./StatusMessage";
import { useAnnouncement } from "./useAnnouncement";

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch(): unknown;
}

/** False while `query` has no data, or a refetch of its data is pending or has failed. */
export function isQueryCurrent({ data, error, fetchStatus }: QueryState<unknown>): boolean {
  return data !== undefined && !error && fetchStatus === "idle";
}

/**
 * The status to show for `data` that is derived from `query`. A component renders again whenever a query
 * property that it has read changes, so the status is read only while there is no data.
 */
export function getQueryStatus(
  query: QueryState<unknown>,
  data: unknown,
): Pick<QueryState<unknown>, "error" | "fetchStatus"> {
  if (data !== undefined) return { error: null, fetchStatus: "idle" };
  return { error: query.error, fetchStatus: query.fetchStatus };
}

interface QueryStatusProps<Data> {
  query: QueryState<Data>;
  skeleton?: SkeletonShape;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryStatus({ query, skeleton }: QueryStatusProps<unknown>): ReactNode {
  const errorMessage = query.fetchStatus === "idle" ? query.error?.message : undefined;
  useAnnouncement(errorMessage);

  if (query.fetchStatus === "paused") {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        tone="neutral"
        title={t("common.query.offlineTitle")}
        message={t("common.query.offlineMessage")}
      />
    );
  }
  if (!errorMessage) return <SkeletonCards shape={skeleton} />;
  return (
    <StatusMessage
      icon="alert-circle-outline"
      tone="danger"
      title={t("common.query.errorTitle")}
      message={errorMessage}
    >
      <ActionButton label={t("common.retry")} icon="refresh" variant="tinted" onPress={query.refetch} />
    </StatusMessage>
  );
}

interface QueryContentProps<Data> extends QueryStatusProps<Data> {
  children(data: Data): ReactNode;
}

/** Renders the query's data, cached or fresh, and its status only while there is none. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>): ReactNode {
  return query.data === undefined ? <QueryStatus query={query} skeleton={skeleton} /> : children(query.data);
}
