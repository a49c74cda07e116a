import { MINUTE_MS, type Goal } from "@inchstones/core";
import { useCallback, useEffect, useMemo, useState, type ReactNode } from "react";
import { AppState } from "react-native";
import { useDevice } from "../../device/DeviceContext";
import { createBlankDraft } from "../../features/sessionDraft/createDraft";
import { sessionDraftSchema } from "../../features/sessionDraft/draftSchema";
import { addGoals } from "../../features/sessionDraft/entries";
import {
  chooseSetup,
  findLastSetup,
  selectActiveGoals,
  type SessionPreset,
} from "../../features/sessionDraft/sessionSetup";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDraftStore } from "../../hooks/useDrafts";
import { useHome } from "../../hooks/useHome";
import { useServerClock } from "../../hooks/useServerClock";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import { useSessionList } from "../../hooks/useSessions";
import { useStructuralSharing } from "../../hooks/useStructuralSharing";
import { useAppNavigation } from "../../navigation/routes";
import { MovedSessionForm } from "./MovedSessionForm";
import { SessionForm } from "./SessionForm";

interface NewSessionFormProps {
  goals: Goal[];
  preset: SessionPreset;
  onDiscarded(): void;
}

/** When the form last came into view, so that a form left untouched overnight is not dated yesterday. */
function useDefaultStart(): Date {
  const navigation = useAppNavigation();
  const getServerTime = useServerClock();
  const [defaultStart, setDefaultStart] = useState(getServerTime);
  useEffect(() => {
    function refreshStart(): void {
      const now = getServerTime();
      // The screen also gains focus as it opens, which must not render the form twice.
      if (Math.abs(now.getTime() - defaultStart.getTime()) >= MINUTE_MS) setDefaultStart(now);
    }
    const subscription = AppState.addEventListener("change", refreshStart);
    const removeFocusListener = navigation.addListener("focus", refreshStart);
    return () => {
      subscription.remove();
      removeFocusListener();
    };
  }, [navigation, getServerTime, defaultStart]);
  return defaultStart;
}

export function NewSessionForm({ goals, preset, onDiscarded }: NewSessionFormProps): ReactNode {
  const navigation = useAppNavigation();
  const {
    id: childId,
    membership: { userId, role },
  } = useCurrentChild();
  const { generateUuid } = useDevice().crypto;
  const defaultStart = useDefaultStart();
  const { readDraft, removeDraft } = useDraftStore();
  const { saveSession } = useSessionQueue();
  const sessions = useSessionList(childId).data;
  const serverSetup = useHome(childId).data?.lastOwnSession;

  const lastSetup = findLastSetup(sessions ?? [], userId, serverSetup ?? null);
  const setup = useStructuralSharing(chooseSetup({ goals, role, preset, lastSetup }));
  const baseDraft = useMemo(
    () => createBlankDraft({ childId, goals, setup, now: defaultStart, generateId: generateUuid }),
    [childId, goals, setup, defaultStart, generateUuid],
  );

  const [storedDraft] = useState(() => {
    const draft = sessionDraftSchema.safeParse(readDraft(childId)?.form).data;
    const goalIds = draft?.moveSource && draft.entries.length === 0 ? setup.goalIds : preset.goalIds;
    return draft && addGoals(draft, selectActiveGoals(goals, goalIds), generateUuid);
  });

  // If the app was killed between saving a session and removing its draft, that draft would overwrite the session.
  const [isAlreadySaved] = useState(() => sessions?.some(({ id }) => id === storedDraft?.id));
  useEffect(() => {
    if (isAlreadySaved) void removeDraft(childId);
  }, [isAlreadySaved, removeDraft, childId]);

  const openSavedSession = useCallback(
    (sessionId: string) => navigation.replace("SessionDetail", { childId, sessionId }),
    [navigation, childId],
  );

  const restoredDraft = isAlreadySaved ? undefined : storedDraft;
  const formProps = { goals, baseDraft, restoredDraft, saveSession, onSaved: openSavedSession, onDiscarded };
  if (restoredDraft?.moveSource)
    return <MovedSessionForm {...formProps} moveSource={restoredDraft.moveSource} />;
  return <SessionForm {...formProps} />;
}
