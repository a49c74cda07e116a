import { canWriteAddendum } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { formatDateAndTime } from "../../features/sessions/sessionLabels";
import { useCurrentChild } from "../../hooks/useChildren";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useDraftStore } from "../../hooks/useDrafts";
import { useMembers } from "../../hooks/useMembers";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import type { LocalSession } from "../../hooks/useSessions";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { MoveSessionAction } from "./MoveSessionAction";
import { VersionsAction } from "./VersionsAction";

function DeleteSessionAction({ session }: { session: LocalSession }): ReactNode {
  const navigation = useAppNavigation();
  const { deleteSession } = useSessionQueue();
  const { removeDraft } = useDraftStore();
  const { id, childId } = session;

  const deletion = useConfirmedAction(
    {
      title: t("sessions.delete.title"),
      message: t("sessions.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    },
    async () => {
      await deleteSession({ id, childId });
      navigation.goBack();
      await removeDraft(childId, id);
    },
  );

  return (
    <SubmitButton
      label={t("sessions.delete.action")}
      icon="trash-outline"
      variant="tinted"
      tone="danger"
      submission={deletion}
    />
  );
}

interface AuthorActionsProps {
  session: LocalSession;
  canEdit: boolean;
  canDelete: boolean;
}

function describeEditWindow({ canEdit, canDelete }: AuthorActionsProps, lockText: string): string {
  if (!canDelete) return t("sessions.window.editOnly", { time: lockText });
  return t(canEdit ? "sessions.window.editOrDelete" : "sessions.window.deleteOnly", { time: lockText });
}

/** What the author can do with the session until it locks. */
export function AuthorActions(props: AuthorActionsProps): ReactNode {
  const { session, canEdit, canDelete } = props;
  const { timeZone } = useCurrentChild();
  if (!canEdit && !canDelete) return null;

  return (
    <Column gap="sm">
      {!session.isNew && (
        <AppText variant="small" tone="neutral">
          {describeEditWindow(props, formatDateAndTime(session.lockedAt, timeZone))}
        </AppText>
      )}
      {canEdit && Boolean(session.editCount) && <VersionsAction session={session} />}
      {canEdit && canDelete && <MoveSessionAction session={session} />}
      {canDelete && <DeleteSessionAction session={session} />}
    </Column>
  );
}

export function LockNotice({ session }: { session: LocalSession }): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, membership } = useCurrentChild();
  const { data } = useMembers(childId);
  const isAuthorInCircle = data?.members.some(({ userId }) => userId === session.authorId) ?? true;

  return (
    <Notice
      icon="lock-closed-outline"
      title={t("sessions.locked.title")}
      message={t("sessions.locked.message")}
    >
      {session.textShared && canWriteAddendum(membership, session, isAuthorInCircle) && (
        <ActionButton
          label={t("sessions.locked.addNote")}
          onPress={() => navigation.navigate("Addendum", { childId, sessionId: session.id })}
        />
      )}
    </Notice>
  );
}
