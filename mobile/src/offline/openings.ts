import type { Child } from "@inchstones/core";
import { DateTime } from "luxon";
import type { ServerClock } from "../api/serverClock";
import type { Outbox } from "./outbox/outbox";

export type OpeningRecorder = (child: Pick<Child, "id" | "timeZone">) => Promise<void>;

/** Returns a function that queues an entry for the child's access history, once a day in each run of the app. */
export function createOpeningRecorder(outbox: Outbox, clock: ServerClock): OpeningRecorder {
  const recordedDatesByChildId = new Map<string, string>();
  return async ({ id: childId, timeZone }) => {
    const now = clock.getTime();
    const date = DateTime.fromJSDate(now, { zone: timeZone }).toISODate()!;
    if (recordedDatesByChildId.get(childId) === date) return;
    recordedDatesByChildId.set(childId, date);
    await outbox
      .enqueueRecord({ kind: "opening", revision: { childId, date, openedAt: now.toISOString() } })
      // On a full device, the child's next screen tries again.
      .catch(() => recordedDatesByChildId.delete(childId));
  };
}
