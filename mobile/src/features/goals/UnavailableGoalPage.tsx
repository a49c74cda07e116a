import type { ReactNode } from "react";
import { MissingRecord } from "../../components/MissingRecord";
import { Page } from "../../components/Page";
import type { QueryState } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { t } from "../../i18n";

/** For a goal id that `goalsQuery` does not contain: the query is not current, or the goal is deleted or out of scope. */
export function UnavailableGoalPage({ goalsQuery }: { goalsQuery: QueryState<unknown> }): ReactNode {
  return (
    <Page>
      <MissingRecord query={goalsQuery}>
        <StatusMessage
          icon="flag-outline"
          tone="neutral"
          title={t("goals.unavailable.title")}
          message={t("goals.unavailable.message")}
        />
      </MissingRecord>
    </Page>
  );
}
