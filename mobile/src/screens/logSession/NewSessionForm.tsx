import type { Goal } from "@inchstones/core";
import { useCallback, useEffect, useMemo, useState, type ReactNode } from "react";
import { AppState } from "react-native";
import { useDevice } from "../../device/DeviceContext";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDraftStore } from "../../hooks/useDrafts";
import { useHome } from "../../hooks/useHome";
import { useServerClock } from "../../hooks/useServerClock";
import { useSessionList } from "../../hooks/useSessions";
import { useStructuralSharing } from "../../hooks/useStructuralSharing";
import { useAppNavigation } from "../../navigation/routes";
import { createBlankDraft } from "./draft/createDraft";
import { sessionDraftSchema } from "./draft/draftSchema";
import { addGoals } from "./draft/entries";
import { chooseSetup, findLastSetup, selectActiveGoals, type SessionPreset } from "./draft/sessionSetup";
import { SessionForm } from "./SessionForm";

interface NewSessionFormProps {
  goals: Goal[];
  preset: SessionPreset;
  onDiscarded(): void;
}

/** When the form was opened or the app was last resumed, so that a form left untouched overnight is not dated yesterday. */
function useDefaultStart(): Date {
  const getServerTime = useServerClock();
  const [defaultStart, setDefaultStart] = useState(getServerTime);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => setDefaultStart(getServerTime()));
    return () => subscription.remove();
  }, [getServerTime]);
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
    return draft && addGoals(draft, selectActiveGoals(goals, preset.goalIds), generateUuid);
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

  return (
    <SessionForm
      goals={goals}
      baseDraft={baseDraft}
      restoredDraft={isAlreadySaved ? undefined : storedDraft}
      canChooseOrg
      onSaved={openSavedSession}
      onDiscarded={onDiscarded}
    />
  );
}
