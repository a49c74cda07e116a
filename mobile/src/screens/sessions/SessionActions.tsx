import { canWriteAddendum } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { useConfirm } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { formatDateAndTime } from "../../features/sessions/sessionLabels";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDraftStore } from "../../hooks/useDrafts";
import { useMembers } from "../../hooks/useMembers";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import type { LocalSession } from "../../hooks/useSessions";
import { useAppNavigation } from "../../navigation/routes";
import { MoveSessionAction } from "./MoveSessionAction";
import { VersionsAction } from "./VersionsAction";

function DeleteSessionAction({ session }: { session: LocalSession }): ReactNode {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const { deleteSession } = useSessionQueue();
  const { removeDraft } = useDraftStore();
  const { id, childId } = session;

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: "Delete this session?",
      message: "Its notes and goal values are removed for the whole circle. This can't be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSession({ id, childId });
    navigation.goBack();
    await removeDraft(childId, id);
  });

  return (
    <SubmitButton
      label="Delete session"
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
  if (canDelete) return `You can ${canEdit ? "edit or delete" : "delete"} this session until ${lockText}.`;
  return `You can edit this session until ${lockText}. You can't delete it, because it also has goals outside your areas.`;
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
      title="This session is locked"
      message="After 7 days a session can't be edited or deleted, so that everyone can rely on the record."
    >
      {session.textShared && canWriteAddendum(membership, session, isAuthorInCircle) && (
        <ActionButton
          label="Add a note or correction"
          onPress={() => navigation.navigate("Addendum", { childId, sessionId: session.id })}
        />
      )}
    </Notice>
  );
}
