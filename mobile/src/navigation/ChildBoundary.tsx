import type { ReactNode } from "react";
import { ActionButton } from "../components/ActionButton";
import { Page } from "../components/Page";
import { QueryContent } from "../components/QueryContent";
import { StatusMessage } from "../components/StatusMessage";
import { CurrentChildContext, useChildren } from "../hooks/useChildren";
import { useAppNavigation } from "./routes";

/** Provides the current child to a screen, and replaces the screen once the user has lost access. */
export function ChildBoundary({ childId, children }: { childId: string; children: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const query = useChildren();
  const child = query.data?.children.find(({ id }) => id === childId);
  if (child) return <CurrentChildContext value={child}>{children}</CurrentChildContext>;

  return (
    <Page>
      <QueryContent query={query}>
        {() => (
          <StatusMessage
            icon="lock-closed-outline"
            tone="neutral"
            title="No longer shared with you"
            message="You are not in this child's circle any more."
          >
            <ActionButton label="Back to Children" onPress={() => navigation.popToTop()} />
          </StatusMessage>
        )}
      </QueryContent>
    </Page>
  );
}
