import type { ReactNode } from "react";
import { Page } from "../components/Page";
import { QueryContent } from "../components/QueryContent";
import { CurrentChildContext, useChildren } from "../hooks/useChildren";
import { useRecordOpening } from "../hooks/useRecordOpening";
import { MissingChildMessage } from "../screens/children/MissingChildMessage";

/** Provides the current child to a screen, and replaces the screen once the user has lost access. */
export function ChildBoundary({ childId, children }: { childId: string; children: ReactNode }): ReactNode {
  const query = useChildren();
  const child = query.data?.children.find(({ id }) => id === childId);
  useRecordOpening(child);
  if (child) return <CurrentChildContext value={child}>{children}</CurrentChildContext>;

  return (
    <Page>
      <QueryContent query={query}>{() => <MissingChildMessage childId={childId} />}</QueryContent>
    </Page>
  );
}
