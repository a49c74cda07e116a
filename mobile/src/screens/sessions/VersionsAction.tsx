import type { Goal, SessionVersion } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ModalSheet } from "../../components/ModalSheet";
import { NextPageButton } from "../../components/NextPageButton";
import { Panel } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { UnreadableNotice } from "../../components/UnreadableNotice";
import { createDraftFromSession } from "../../features/sessionDraft/createDraft";
import { describeDraft } from "../../features/sessionDraft/describeDraft";
import { formatDateAndTime, getOrgName } from "../../features/sessions/sessionLabels";
import { formatDayAndTime } from "../../format/dates";
import { useAllGoals } from "../../hooks/useAllGoals";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointPages } from "../../hooks/useEndpoint";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import type { LocalSession } from "../../hooks/useSessions";
import { t } from "../../i18n";
import { buildRestoredContent } from "./sessionVersions";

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
  const { versionNumber } = version;
  if (version.unreadable)
    return (
      <UnreadableNotice
        title={t("sessions.versions.unreadable", { versionNumber })}
        message={t("sessions.unreadable.message")}
      />
    );

  const draft = createDraftFromSession({ ...session, ...version }, goals);
  return (
    <Panel>
      <AppText role="heading" variant="label">
        {t("sessions.versions.name", { versionNumber })} ·{" "}
        {formatDayAndTime(version.updatedAt, child.timeZone)}
      </AppText>
      <AppText selectable>
        {describeDraft(draft, goals, formatDateAndTime(version.startedAt, child.timeZone))}
        {version.orgId !== session.orgId &&
          `\n${t("sessions.text.org", { name: getOrgName(child, version.orgId) })}`}
      </AppText>
      {session.syncState === "synced" && (
        <SubmitButton
          label={t("sessions.versions.restore")}
          accessibilityLabel={t("sessions.versions.restoreVersion", { versionNumber })}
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
  const goalsQuery = useAllGoals(childId);
  const query = useEndpointPages(childId, "listSessionVersions", { params: { id }, query: {} });
  if (!query.data) return <QueryStatus query={query} />;
  if (!goalsQuery.data) return <QueryStatus query={goalsQuery} />;
  const { goals } = goalsQuery.data;

  return (
    <>
      <AppText tone="neutral">
        {/* The server has no copy of an unsent change, so restoring over it would lose it. */}
        {syncState === "synced" ? t("sessions.versions.hint") : t("sessions.versions.hintWhileUnsent")}
      </AppText>
      {query.data.pages
        .flatMap((page) => page.versions)
        .map((version) => (
          <VersionCard key={version.versionNumber} {...props} version={version} goals={goals} />
        ))}
      <NextPageButton pager={query} />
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
        label={t("sessions.versions.title")}
        icon="time-outline"
        variant="tinted"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet title={t("sessions.versions.title")} onClose={closeSheet}>
          <VersionList session={session} onRestored={closeSheet} />
        </ModalSheet>
      )}
    </>
  );
}
