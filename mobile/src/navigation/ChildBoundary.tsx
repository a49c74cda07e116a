import type { ReactNode } from "react";
import { ConfirmProvider } from "../components/ConfirmProvider";
import { MissingRecord } from "../components/MissingRecord";
import { Page } from "../components/Page";
import { KeptDraftNotice } from "../features/sync/KeptDraftNotice";
import { CurrentChildContext, useChildren } from "../hooks/useChildren";
import { useRecordOpening } from "../hooks/useRecordOpening";
import { MissingChildMessage } from "../screens/children/MissingChildMessage";

/** Provides the current child to a screen, and replaces the screen and its confirm sheet once the user has lost access. */
export function ChildBoundary({ childId, children }: { childId: string; children: ReactNode }): ReactNode {
  const query = useChildren();
  const child = query.data?.children.find(({ id }) => id === childId);
  useRecordOpening(child);
  if (child) {
    return (
      <CurrentChildContext value={child}>
        <ConfirmProvider>{children}</ConfirmProvider>
      </CurrentChildContext>
    );
  }

  return (
    <Page>
      <MissingRecord query={query}>
        <KeptDraftNotice childId={childId} />
        <MissingChildMessage childId={childId} />
      </MissingRecord>
    </Page>
  );
}
