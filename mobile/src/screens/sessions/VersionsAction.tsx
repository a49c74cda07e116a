import type { Goal, SessionVersion } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ModalSheet } from "../../components/ModalSheet";
import { Panel } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { createDraftFromSession } from "../../features/sessionDraft/createDraft";
import { describeDraft } from "../../features/sessionDraft/describeDraft";
import { formatDateAndTime, getOrgName } from "../../features/sessions/sessionLabels";
import { formatDayAndTime } from "../../format/dates";
import { formatNumber } from "../../format/numbers";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointPages } from "../../hooks/useEndpoint";
import { useGoals } from "../../hooks/useGoals";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import type { LocalSession } from "../../hooks/useSessions";
import { buildRestoredContent } from "./sessionVersions";
import { UnreadableNotice } from "./UnreadableNotice";

interface VersionListProps {
  session: LocalSession;
  onRestored(): void;
}

function VersionCard({
  session,
  version,
  goals,
  onRestored,
}: VersionListProps & { version: SessionVersion; goals: Goal[] }): ReactNode {
  const child = useCurrentChild();
  const { saveSession } = useSessionQueue();
  const restoring = useAsyncAction(() =>
    saveSession(buildRestoredContent(session, version, goals)).then(onRestored),
  );
  const name = `Version ${formatNumber(version.versionNumber)}`;
  if (version.unreadable) return <UnreadableNotice title={`${name} can't be read`} />;

  const draft = createDraftFromSession({ ...session, ...version }, goals);
  return (
    <Panel>
      <AppText role="heading" variant="label">
        {name} · {formatDayAndTime(version.updatedAt, child.timeZone)}
      </AppText>
      <AppText selectable>
        {describeDraft(draft, goals, formatDateAndTime(version.startedAt, child.timeZone))}
        {version.orgId !== session.orgId && `\nOrganisation: ${getOrgName(child, version.orgId)}`}
      </AppText>
      {session.syncState === "synced" && (
        <SubmitButton
          label="Restore"
          accessibilityLabel={`Restore ${name.toLowerCase()}`}
          icon="arrow-undo-outline"
          variant="tinted"
          submission={restoring}
        />
      )}
    </Panel>
  );
}

function VersionList(props: VersionListProps): ReactNode {
  const { id, childId, syncState } = props.session;
  const goalsQuery = useGoals(childId);
  const query = useEndpointPages(childId, "listSessionVersions", { params: { id }, query: {} });
  if (!query.data) return <QueryStatus query={query} />;
  if (!goalsQuery.data) return <QueryStatus query={goalsQuery} />;
  const { goals } = goalsQuery.data;

  return (
    <>
      <AppText tone="neutral">
        Only you can see these, until the session locks.{" "}
        {/* The server has no copy of an unsent change, so restoring over it would lose it. */}
        {syncState === "synced"
          ? "If you restore one, the current version is kept here."
          : "You can restore one once your latest change has been sent."}
      </AppText>
      {query.data.pages
        .flatMap((page) => page.versions)
        .map((version) => (
          <VersionCard key={version.versionNumber} {...props} version={version} goals={goals} />
        ))}
      {query.hasNextPage && (
        <ActionButton
          label="Show more"
          variant="tinted"
          isBusy={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

/** Lets the author read and restore the versions that edits have replaced. */
export function VersionsAction({ session }: { session: LocalSession }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ActionButton
        label="Earlier versions"
        icon="time-outline"
        variant="tinted"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet title="Earlier versions" onClose={closeSheet}>
          <VersionList session={session} onRestored={closeSheet} />
        </ModalSheet>
      )}
    </>
  );
}
