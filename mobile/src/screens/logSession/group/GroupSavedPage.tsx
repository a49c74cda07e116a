import type { ReactNode } from "react";
import { InitialsAvatar } from "../../../components/InitialsAvatar";
import { ItemRow } from "../../../components/ItemRow";
import { Page } from "../../../components/Page";
import { RowGroup } from "../../../components/Panel";
import { SyncStateTag } from "../../../features/sessions/SyncStateTag";
import { getDistinctChildName } from "../../../format/childNames";
import { useChildren } from "../../../hooks/useChildren";
import { useSession } from "../../../hooks/useSessions";
import { t } from "../../../i18n";
import { useAppNavigation } from "../../../navigation/routes";

export interface SavedSession {
  childId: string;
  sessionId: string;
}

function SavedSessionRow({ childId, sessionId, name }: SavedSession & { name: string }): ReactNode {
  const navigation = useAppNavigation();
  const session = useSession(childId, sessionId).data;
  return (
    <ItemRow
      title={name}
      subtitle={session?.syncState === "synced" ? t("sessions.sync.saved") : session?.syncError}
      leading={<InitialsAvatar name={name} id={childId} />}
      onPress={() => navigation.navigate("SessionDetail", { childId, sessionId })}
    >
      {session && <SyncStateTag syncState={session.syncState} />}
    </ItemRow>
  );
}

/** Shows what became of each session of a group, since each is sent and answered on its own. */
export function GroupSavedPage({ sessions }: { sessions: SavedSession[] }): ReactNode {
  const navigation = useAppNavigation();
  const children = useChildren().data?.children ?? [];
  return (
    <Page
      title={t("logSession.group.title")}
      caption={t("common.sessionCount", { count: sessions.length })}
      subtitle={t("logSession.group.saved")}
      addAction={{ label: t("common.done"), icon: "checkmark", onPress: navigation.goBack }}
    >
      <RowGroup>
        {sessions.map((session) => {
          const name = getDistinctChildName(children, session.childId);
          return name ? <SavedSessionRow key={session.sessionId} {...session} name={name} /> : null;
        })}
      </RowGroup>
    </Page>
  );
}
