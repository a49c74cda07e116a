import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;

/** Polls `condition` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(condition: () => Value | Promise<Value>, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await condition();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was not met within ${timeoutMs} ms: ${condition}`);
}
