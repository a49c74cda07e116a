import type { ReactNode } from "react";
import { Page } from "../../components/Page";
import { QueryContent, type QueryState } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";

/** For a goal id that `goalsQuery` does not contain: the query has no data yet, or the goal is out of scope. */
export function UnavailableGoalPage({ goalsQuery }: { goalsQuery: QueryState<unknown> }): ReactNode {
  return (
    <Page>
      <QueryContent query={goalsQuery}>
        {() => (
          <StatusMessage
            icon="lock-closed-outline"
            tone="neutral"
            title="This goal isn't shared with you"
            message="The circle owner chooses which areas you can see."
          />
        )}
      </QueryContent>
    </Page>
  );
}
