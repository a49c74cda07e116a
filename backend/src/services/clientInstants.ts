/** An instant from a client, capped at `now`, so that a fast clock cannot outrank what happens later. */
export function resolveClientInstant(instant: string | undefined, now: Date): Date {
  return instant && new Date(instant) < now ? new Date(instant) : now;
}
