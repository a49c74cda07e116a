import type { Goal } from "@inchstones/core";
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useDevice } from "../../device/DeviceContext";
import { findImpliedVisit } from "../../features/schedule/visitPreset";
import { sessionDraftSchema, type SessionDraft } from "../../features/sessionDraft/draftSchema";
import { addGoals } from "../../features/sessionDraft/entries";
import { addToGroup } from "../../features/sessionDraft/group";
import {
  selectActiveGoals,
  type SessionPreset,
  type VisitPreset,
} from "../../features/sessionDraft/sessionSetup";
import { applyVisitIfPrepared } from "../../features/sessionDraft/visitDrafts";
import { useCurrentChild } from "../../hooks/useChildren";
import { buildDraftId, useDraftStore } from "../../hooks/useDrafts";
import { usePhotoQueue } from "../../hooks/useFiles";
import { useChildTimetable } from "../../hooks/useSchedule";
import { useServerClock } from "../../hooks/useServerClock";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import { useAppNavigation } from "../../navigation/routes";
import { GroupForm } from "./group/GroupForm";
import type { SavedSession } from "./group/GroupSavedPage";
import { useInitialGroup } from "./group/useInitialGroup";
import { MovedSessionForm } from "./MovedSessionForm";
import { SessionForm } from "./SessionForm";
import { useBlankDraft } from "./useBlankDraft";

interface NewSessionFormProps {
  goals: Goal[];
  preset: SessionPreset;
  onDiscarded(): void;
  onGroupSaved(sessions: SavedSession[]): void;
}

/** The author's visit of the day, as the timetable had it when the form opened. */
function useImpliedVisit(): VisitPreset | undefined {
  const { id, membership } = useCurrentChild();
  const timetable = useChildTimetable(id);
  const getServerTime = useServerClock();
  const [visit] = useState(() => findImpliedVisit(timetable, membership.userId, getServerTime()));
  return visit;
}

/** A visit returns to its timetable once it is saved, which leads with the next one. */
export function NewSessionForm({ goals, preset, onDiscarded, onGroupSaved }: NewSessionFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { generateUuid } = useDevice().crypto;
  const { readDraft, removeDraft } = useDraftStore();
  const { hasSession, saveSession } = useSessionQueue();
  const { saveDraftPhotos } = usePhotoQueue();
  const impliedVisit = useImpliedVisit();
  const baseDraft = useBlankDraft(
    goals,
    preset.visit || preset.locationType ? preset : { ...preset, visit: impliedVisit },
  );
  const { childId } = baseDraft;
  const { visit } = preset;
  const [group, setGroup] = useInitialGroup(baseDraft, visit);

  const [storedDraft] = useState(() => {
    const draft = sessionDraftSchema.safeParse(readDraft(childId)?.form).data;
    if (!draft) return undefined;
    const needsGoals = draft.needsDefaultGoals || (draft.moveSource && draft.entries.length === 0);
    const goalIds = needsGoals ? baseDraft.entries.map(({ goalId }) => goalId) : preset.goalIds;
    return addGoals(
      { ...applyVisitIfPrepared(draft, visit), needsDefaultGoals: undefined },
      selectActiveGoals(goals, goalIds),
      generateUuid,
    );
  });

  // If the app was killed between saving a session and removing its draft, that draft would overwrite the session.
  const [isAlreadySaved] = useState(() => storedDraft !== undefined && hasSession(storedDraft));
  const finishSave = useEffectEvent(async ({ id }: SessionDraft) => {
    await saveDraftPhotos({ type: "session", id, childId }, buildDraftId(childId));
    await removeDraft(childId);
  });
  useEffect(() => {
    if (storedDraft && isAlreadySaved) void finishSave(storedDraft);
  }, [storedDraft, isAlreadySaved]);

  const leaveForm = useCallback(
    (sessionId: string) =>
      visit ? navigation.goBack() : navigation.replace("SessionDetail", { childId, sessionId }),
    [navigation, childId, visit],
  );
  const startGroup = useCallback(
    (draft: SessionDraft, childIds: string[]) =>
      setGroup({
        source: "form",
        drafts: addToGroup([{ ...draft, groupId: undefined }], childIds, generateUuid),
      }),
    [setGroup, generateUuid],
  );

  if (group) {
    const onSaved = visit ? (): void => navigation.goBack() : onGroupSaved;
    return <GroupForm initialGroup={group} visit={visit} onSaved={onSaved} onDiscarded={onDiscarded} />;
  }

  const restoredDraft = isAlreadySaved ? undefined : storedDraft;
  const formProps = { goals, baseDraft, restoredDraft, saveSession, onSaved: leaveForm, onDiscarded };
  if (restoredDraft?.moveSource)
    return <MovedSessionForm {...formProps} moveSource={restoredDraft.moveSource} />;
  return <SessionForm {...formProps} visit={visit} startGroup={startGroup} />;
}
