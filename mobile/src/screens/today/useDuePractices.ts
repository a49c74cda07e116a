import {
  getPracticeCalendar,
  isPracticeDue,
  listCheckInsSince,
  type Child,
  type Practice,
} from "@inchstones/core";
import { useCredentials } from "../../auth/AccountProvider";
import type { PracticeProps } from "../../features/practices/practiceProps";
import { useLocalPractices } from "../../hooks/usePractices";
import { useTickingTime } from "../../hooks/useSchedule";

/** What is due, and what the user has checked off today, which stays so that they can undo it or add a word. */
export function useDuePractices(children: Child[], storedPractices: Practice[] | undefined): PracticeProps[] {
  const userId = useCredentials().user.id;
  const practices = useLocalPractices(storedPractices);
  const now = useTickingTime();

  return children.flatMap((child) => {
    const childPractices = practices.filter(({ childId }) => childId === child.id);
    if (childPractices.length === 0) return [];
    const calendar = getPracticeCalendar(child, now);
    return childPractices
      .filter(
        (practice) =>
          isPracticeDue(practice, calendar) ||
          listCheckInsSince(practice.checkIns, calendar.todayStart).some(
            ({ authorId }) => authorId === userId,
          ),
      )
      .map((practice) => ({ child, practice, calendar }));
  });
}
