import { MINUTE_MS, type Goal } from "@inchstones/core";
import { useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { useDevice } from "../../device/DeviceContext";
import { createBlankDraft } from "../../features/sessionDraft/createDraft";
import type { SessionDraft } from "../../features/sessionDraft/draftSchema";
import { chooseSetup, findLastSetup, type SessionPreset } from "../../features/sessionDraft/sessionSetup";
import { applyVisit } from "../../features/sessionDraft/visitDrafts";
import { useCurrentChild } from "../../hooks/useChildren";
import { useHome } from "../../hooks/useHome";
import { useServerClock } from "../../hooks/useServerClock";
import { useSessionList } from "../../hooks/useSessions";
import { useStructuralSharing } from "../../hooks/useStructuralSharing";
import { useAppNavigation } from "../../navigation/routes";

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

/** A new session for the current child, set up from `preset` and the author's last session. */
export function useBlankDraft(goals: Goal[], preset: SessionPreset): SessionDraft {
  const {
    id: childId,
    membership: { userId, role },
  } = useCurrentChild();
  const { generateUuid: generateId } = useDevice().crypto;
  const now = useDefaultStart();
  const sessions = useSessionList(childId).data;
  const serverSetup = useHome(childId).data?.lastOwnSession;

  const lastSetup = findLastSetup(sessions, userId, serverSetup ?? null);
  const setup = useStructuralSharing(chooseSetup({ goals, role, preset, lastSetup }));
  return useMemo(
    () => applyVisit(createBlankDraft({ childId, goals, setup, now, generateId }), preset.visit),
    [childId, goals, setup, now, generateId, preset.visit],
  );
}
