import { authorize, type Caller } from "./authorization";
import { resolveClientInstant } from "./clientInstants";
import type { ServiceContext } from "./context";

export async function markSeen(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  through: string | undefined,
): Promise<void> {
  authorize(context, caller, childId, "read");
  const seenThrough = resolveClientInstant(through, context.clock.now());
  await context.store.reminders.advanceSeenMark({ userId: caller.userId, childId, seenThrough });
}
