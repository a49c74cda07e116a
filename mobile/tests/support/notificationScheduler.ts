import { DateTime } from "luxon";

function computeNextAlarm({ type, date, weekday, hour, minute }, after: DateTime) {
  if (type === "date") return date > after.toMillis() ? date : undefined;
  let alarm = after.set({ hour, minute }).startOf("minute");
  while (alarm <= after || (alarm.weekday % 7) + 1 !== weekday) alarm = alarm.plus({ days: 1 });
  return alarm.toMillis();
}

/** Behaves as expo-notifications' `ExpoSchedulingDelegate.kt`: a store of requests, each with one alarm. */
export function createNotificationScheduler() {
  const requestsById = new Map();
  const alarmsById = new Map<string, number>();

  function removeRequest(identifier: string) {
    requestsById.delete(identifier);
    alarmsById.delete(identifier);
  }

  function setAlarm(request, after: DateTime) {
    const alarmMs = computeNextAlarm(request.trigger, after);
    if (!alarmMs) return removeRequest(request.identifier);
    requestsById.set(request.identifier, request);
    alarmsById.set(request.identifier, alarmMs);
  }

  /** Returns the local date and time for which each fired alarm was set. */
  function fireAlarmsUntil(localDateTime: string): string[] {
    const [identifier, alarmMs] = [...alarmsById].sort((a, b) => a[1] - b[1])[0] ?? [];
    if (!alarmMs || alarmMs > DateTime.fromISO(localDateTime).toMillis()) return [];
    const alarm = DateTime.fromMillis(alarmMs);
    setAlarm(requestsById.get(identifier), alarm);
    return [alarm.toFormat("yyyy-MM-dd HH:mm"), ...fireAlarmsUntil(localDateTime)];
  }

  return {
    scheduleRequest: async (request) => setAlarm(request, DateTime.now()),
    cancelRequest: async (identifier: string) => removeRequest(identifier),
    listRequests: async () => [...requestsById.values()],
    forceStop: () => alarmsById.clear(),
    fireAlarmsUntil,
  };
}
