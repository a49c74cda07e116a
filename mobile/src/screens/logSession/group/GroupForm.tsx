import { useState, type ReactNode } from "react";
import { useConfirm } from "../../../components/ConfirmProvider";
import { useDevice } from "../../../device/DeviceContext";
import { hasResults } from "../../../features/sessionDraft/entries";
import { addToGroup, removeFromGroup } from "../../../features/sessionDraft/group";
import type { VisitPreset } from "../../../features/sessionDraft/sessionSetup";
import { stopTiming } from "../../../features/sessionDraft/timer";
import { isVisitDraft } from "../../../features/sessionDraft/visitDrafts";
import { useLoggableChildren } from "../../../features/sessions/useLoggableChildren";
import { getDistinctChildName } from "../../../format/childNames";
import { useCurrentChild } from "../../../hooks/useChildren";
import { useDraftStore } from "../../../hooks/useDrafts";
import { useRevisionPolling } from "../../../hooks/useRevisionPolling";
import { useServerClock } from "../../../hooks/useServerClock";
import { t } from "../../../i18n";
import { RestoredDraftNotice } from "../RestoredDraftNotice";
import { useFinishStep } from "../useFinishStep";
import { ViewOnlyPage } from "../ViewOnlyPage";
import { GroupButton } from "./GroupButton";
import { GroupMemberPage } from "./GroupMemberPage";
import type { SavedSession } from "./GroupSavedPage";
import { GroupTabs, type GroupChild } from "./GroupTabs";
import { LeftOutNotice } from "./LeftOutNotice";
import { useGroupDrafts } from "./useGroupDrafts";
import { useGroupSubmission } from "./useGroupSubmission";
import type { InitialGroup } from "./useInitialGroup";

interface GroupFormProps {
  initialGroup: InitialGroup;
  visit: VisitPreset | undefined;
  onSaved(sessions: SavedSession[]): void;
  onDiscarded(): void;
}

/** Logs several children at once, and shows one of them at a time. */
export function GroupForm({ initialGroup, visit, onSaved, onDiscarded }: GroupFormProps): ReactNode {
  const children = useLoggableChildren();
  const { generateUuid } = useDevice().crypto;
  const getServerTime = useServerClock();
  const requestConfirmation = useConfirm();
  const { hasPhotos } = useDraftStore();
  const group = useGroupDrafts(initialGroup);
  const { drafts, updateDrafts, closeDraft } = group;
  const [chosenId, setChosenId] = useState(useCurrentChild().id);
  const { isFinishing, setIsFinishing, finishSession, returnToGoals } = useFinishStep(drafts, (update) =>
    updateDrafts((current) => current.map(update)),
  );
  // The stack's socket reports changes of access only for the route's child.
  useRevisionPolling(null);

  const members = drafts.flatMap((draft): GroupChild | [] => {
    const child = children.find(({ id }) => id === draft.childId);
    return child ? { draft, child, name: getDistinctChildName(children, child.id) ?? child.firstName } : [];
  });
  const member = members.find(({ child }) => child.id === chosenId) ?? members[0];

  function showChild(childId: string, isWriteUp = isFinishing): void {
    setChosenId(childId);
    setIsFinishing(isWriteUp);
  }
  const submission = useGroupSubmission(group, { shownChildId: member?.child.id, showChild, onSaved });

  function finishSessions(): void {
    finishSession();
    setChosenId(members[0]?.child.id ?? chosenId);
  }

  /** A child with results keeps them as a draft of their own, timed up to now. */
  async function takeOutChild(childId: string): Promise<void> {
    const { draft, name } = members.find(({ child }) => child.id === childId)!;
    if (!hasResults(draft) && !hasPhotos(childId)) {
      await closeDraft(draft);
      return updateDrafts((current) => removeFromGroup(current, childId));
    }
    const isConfirmed = await requestConfirmation({
      title: t("logSession.group.takeOut.title", { name }),
      message: t("logSession.group.takeOut.message", { name }),
      confirmLabel: t("logSession.group.takeOut.confirm"),
    });
    // On a full device, this form holds the only copy.
    if (!isConfirmed || group.hasWriteFailed) return;
    const ownDraft = { ...stopTiming(draft, getServerTime().getTime()), groupIndex: undefined };
    updateDrafts((current) => current.map((other) => (other.id === draft.id ? ownDraft : other)));
    updateDrafts((current) => current.filter(({ id }) => id !== draft.id));
  }

  if (!member) return <ViewOnlyPage />;

  const nextMember = members.slice(members.indexOf(member) + 1).find(({ draft }) => draft.rating === null);
  return (
    <GroupMemberPage
      key={member.child.id}
      member={member}
      visit={visit}
      updateDrafts={updateDrafts}
      submission={nextMember ? { ...submission, submit: () => showChild(nextMember.child.id) } : submission}
      submitLabel={
        nextMember
          ? t("logSession.group.next", { name: nextMember.name })
          : t("logSession.group.save", { count: members.length })
      }
      isFinishing={isFinishing}
      onFinish={finishSessions}
      onResume={returnToGoals}
      tabs={
        members.length > 1 && (
          <GroupTabs members={members} selected={member} marksRated={isFinishing} onSelect={showChild} />
        )
      }
      groupAction={
        <GroupButton
          memberIds={members.map(({ child }) => child.id)}
          addChildren={(childIds) => updateDrafts((current) => addToGroup(current, childIds, generateUuid))}
          takeOutChild={takeOutChild}
        />
      }
    >
      {visit && <LeftOutNotice visit={visit} childId={member.child.id} />}
      {initialGroup.source === "storage" && (
        <RestoredDraftNotice
          content={undefined}
          newSessionStart={isVisitDraft(member.draft, visit) ? undefined : member.draft.startedAt}
          discardMessage={t("logSession.group.discardMessage")}
          discardDraft={() => Promise.all(members.map(({ draft }) => closeDraft(draft))).then(onDiscarded)}
        />
      )}
    </GroupMemberPage>
  );
}
