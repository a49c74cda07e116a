import type { Reminder } from "@inchstones/core";
import { useMutation } from "@tanstack/react-query";
import { getErrorMessage } from "../api/requestError";
import { getQueryStatus, type QueryState } from "../components/QueryContent";
import { getDeviceTimeZone } from "../format/dates";
import { isSendable } from "../offline/outbox/outboxRecord";
import { getFailureMessage } from "../offline/outbox/syncFailures";
import { useEndpointQuery } from "./useEndpoint";
import { useOutbox, useOutboxRecords } from "./useOutbox";
import { useServerClock } from "./useServerClock";

/** Includes the changes that are waiting to be sent. */
export function useReminders(): QueryState<Reminder[]> {
  const query = useEndpointQuery(null, "listReminders", {});
  const queuedRecords = useOutboxRecords("reminder").filter(isSendable);
  const data = query.data?.reminders.map(
    (stored) => queuedRecords.find(({ revision }) => revision.type === stored.type)?.revision ?? stored,
  );
  return { data, refetch: query.refetch, ...getQueryStatus(query, data) };
}

export interface ReminderEditor {
  /** Includes a change that is still being saved. A failed or refused change is reverted. */
  reminder: Reminder;
  errorMessage: string | undefined;
  updateReminder(changes: Partial<Reminder>): void;
}

/** Saves each change to `stored` in the outbox, with the device's time zone. */
export function useReminderEditor(stored: Reminder): ReminderEditor {
  const outbox = useOutbox();
  const getServerTime = useServerClock();
  const refusal = useOutboxRecords("reminder").find(
    (record) => record.revision.type === stored.type && !isSendable(record),
  )?.failure;
  const refusalMessage = refusal ? getFailureMessage(refusal) : undefined;
  const { mutate, isPending, variables, error } = useMutation({
    // Mutations that share a scope run in order, so the last tap wins.
    scope: { id: "reminders" },
    mutationFn: (reminder: Reminder) =>
      outbox.enqueueRecord({
        kind: "reminder",
        revision: { ...reminder, updatedAt: getServerTime().toISOString() },
      }),
  });

  const reminder = isPending ? variables : stored;
  return {
    reminder,
    errorMessage: error ? getErrorMessage(error) : refusalMessage,
    updateReminder: (changes) => mutate({ ...reminder, ...changes, timeZone: getDeviceTimeZone() }),
  };
}
