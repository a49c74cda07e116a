import { hasAccessEnded, SECOND_MS, type Child } from "@inchstones/core";
import { focusManager, type QueryClient } from "@tanstack/react-query";
import { difference, isEqual, omit } from "es-toolkit";
import type { ServerClock } from "../../api/serverClock";
import type { Unsubscribe } from "../../device/types";
import { getRecordKey } from "../outbox/kinds";
import type { Outbox } from "../outbox/outbox";
import { CHILDREN_KEY, getCachedChildren } from "./cachedQueries";
import { subscribeToChildList } from "./queryEvents";
import { getRevisionMarks, setRevisionMarks } from "./revisionMarks";

/** Polling also follows a corrected clock, which one long timer would miss. */
const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Takes each child off the cached list once the membership's last day is over, which drops their data, offline too. */
function watchEndDates(queryClient: QueryClient, clock: ServerClock): Unsubscribe[] {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function dropEndedChildren(): void {
    const cachedChildren = getCachedChildren(queryClient);
    const children = cachedChildren.filter(
      ({ membership, timeZone }) => !hasAccessEnded(membership, timeZone, clock.getTime()),
    );
    clearTimeout(timer);
    if (children.some(({ membership }) => membership.endsOn))
      timer = setTimeout(dropEndedChildren, CHECK_INTERVAL_MS);
    if (children.length === cachedChildren.length) return;
    // At launch the prefetcher, which otherwise removes these marks, has yet to start.
    const endedChildIds = difference(cachedChildren, children).map(({ id }) => id);
    setRevisionMarks(queryClient, omit(getRevisionMarks(queryClient), endedChildIds));
    const updatedAt = queryClient.getQueryState(CHILDREN_KEY)?.dataUpdatedAt;
    queryClient.setQueryData(CHILDREN_KEY, { children }, { updatedAt });
  }

  dropEndedChildren();
  return [
    subscribeToChildList(queryClient, dropEndedChildren),
    focusManager.subscribe(dropEndedChildren),
    () => clearTimeout(timer),
  ];
}

/** Sends work that was refused for lack of access again when its child returns to the list or the membership changes. */
function watchRegainedAccess(queryClient: QueryClient, outbox: Outbox): Unsubscribe {
  let previousChildren = getCachedChildren(queryClient);
  const isChanged = (child: Child): boolean =>
    !previousChildren.some(({ membership }) => isEqual(membership, child.membership));

  return subscribeToChildList(queryClient, () => {
    const children = getCachedChildren(queryClient);
    for (const record of outbox.records.getValue()) {
      const { failure, revision } = record;
      if (failure?.code !== "forbidden" || !("childId" in revision)) continue;
      if (children.some((child) => child.id === revision.childId && isChanged(child)))
        void outbox.retryRecord(getRecordKey(record));
    }
    previousChildren = children;
  });
}

/** Call it after `watchAccessRevocation`, which drops the data of a child who leaves the list. */
export function watchAccessPeriods(
  queryClient: QueryClient,
  outbox: Outbox,
  clock: ServerClock,
): Unsubscribe[] {
  return [...watchEndDates(queryClient, clock), watchRegainedAccess(queryClient, outbox)];
}
