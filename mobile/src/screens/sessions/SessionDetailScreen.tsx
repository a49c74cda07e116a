import type { ReactNode } from "react";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { MetricTile, TileRow } from "../../components/Tiles";
import { DraftTag } from "../../features/sessions/DraftTag";
import {
  canDeleteLocalSession,
  canEditLocalSession,
  isLocalSessionLocked,
} from "../../features/sessions/sessionAccess";
import { listSessionRatingLabels } from "../../features/sessions/sessionLabels";
import { SessionStatus } from "../../features/sessions/SessionStatus";
import { SyncNotice } from "../../features/sessions/SyncNotice";
import { formatDayAndTime } from "../../format/dates";
import { formatMinutes } from "../../format/numbers";
import { useCurrentChild } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useServerClock } from "../../hooks/useServerClock";
import { useSession } from "../../hooks/useSessions";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { CreditTag } from "./CreditTag";
import { AuthorActions, LockNotice } from "./SessionActions";
import { SessionEntries } from "./SessionEntries";
import { SessionNotes } from "./SessionNotes";
import { UnsentAddenda } from "./UnsentAddenda";

export function SessionDetailScreen({ navigation, route }: ScreenProps<"SessionDetail">): ReactNode {
  const { childId, sessionId } = route.params;
  const { timeZone, membership } = useCurrentChild();
  const refreshData = useRefresh(childId);
  const getServerTime = useServerClock();
  const query = useSession(childId, sessionId);
  const session = query.data;

  if (!session) {
    return (
      <Page title={t("sessions.detailTitle")}>
        <SessionStatus query={query} />
      </Page>
    );
  }

  const now = getServerTime();
  const canEdit = canEditLocalSession(membership, session, now);
  const editButton = (
    <IconButton
      label={t("logSession.edit.title")}
      icon="create-outline"
      onPress={() => navigation.navigate("LogSession", { childId, sessionId })}
    />
  );

  return (
    <Page
      title={t("sessions.detailTitle")}
      subtitle={`${formatDayAndTime(session.startedAt, timeZone)} · ${session.authorName}`}
      titleAction={canEdit && editButton}
      onRefresh={refreshData}
    >
      {(canEdit || session.syncState !== "synced") && <SyncNotice session={session} />}
      {canEdit && <DraftTag childId={childId} sessionId={sessionId} />}
      {session.voided && (
        <Notice
          tone="warning"
          icon="ban-outline"
          title={t("sessions.voided.title")}
          message={t("sessions.voided.message")}
        />
      )}
      <TileRow>
        <MetricTile
          value={formatMinutes(session.durationMin)}
          caption={t(`labels.location.${session.locationType}`)}
        />
        {session.rating !== null && (
          <MetricTile
            value={listSessionRatingLabels()[session.rating - 1] ?? ""}
            caption={t("sessions.overallRating", { rating: session.rating })}
          />
        )}
      </TileRow>
      <CreditTag session={session} />
      <SessionEntries session={session} />
      <SessionNotes session={session} />
      <UnsentAddenda session={session} />
      <AuthorActions
        session={session}
        canEdit={canEdit}
        canDelete={canDeleteLocalSession(membership, session, now)}
      />
      {isLocalSessionLocked(session, now) && <LockNotice session={session} />}
    </Page>
  );
}
