import type { Reminder } from "@inchstones/core";
import { useMutation, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { buildQueryKey } from "../api/queries";
import { getErrorMessage } from "../api/requestError";
import { useAccount } from "../auth/AccountProvider";
import { getDeviceTimeZone } from "../format/dates";
import { useEndpointQuery } from "./useEndpoint";

export function useReminders(): UseQueryResult<{ reminders: Reminder[] }> {
  return useEndpointQuery(null, "listReminders", {});
}

export interface ReminderEditor {
  /** Includes a change that is still being saved. A failed change is reverted. */
  reminder: Reminder;
  errorMessage: string | undefined;
  updateReminder(changes: Partial<Reminder>): void;
}

/** Saves each change to `stored` at once, in the device's time zone. */
export function useReminderEditor(stored: Reminder): ReminderEditor {
  const { client } = useAccount();
  const queryClient = useQueryClient();
  const { mutate, isPending, variables, error } = useMutation({
    // Mutations that share a scope run in order, so the last tap wins.
    scope: { id: "reminders" },
    mutationFn: (reminder: Reminder) =>
      client.callEndpoint("saveReminders", { body: { reminders: [reminder] } }),
    async onSuccess(response) {
      const queryKey = buildQueryKey(null, "listReminders", {});
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, response);
    },
  });

  const reminder = isPending ? variables : stored;
  return {
    reminder,
    errorMessage: error ? getErrorMessage(error) : undefined,
    updateReminder: (changes) => mutate({ ...reminder, ...changes, timeZone: getDeviceTimeZone() }),
  };
}
