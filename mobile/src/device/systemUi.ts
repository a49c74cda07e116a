import { SECOND_MS } from "@inchstones/core";

/** Android's print dialog appears just after its call has resolved. */
const APPEARANCE_DELAY_MS = SECOND_MS;

const openCalls = new Set<symbol>();
let lastSettledAtMs = -Infinity;

/**
 * Wraps a call that opens a picker, camera, share sheet or permission prompt. Android reports these as leaving the
 * app, which would trigger the app lock.
 */
export async function runWithSystemUi<Result>(open: () => Promise<Result>): Promise<Result> {
  const call = Symbol();
  openCalls.add(call);
  try {
    return await open();
  } finally {
    openCalls.delete(call);
    lastSettledAtMs = performance.now();
  }
}

export function isSystemUiOpen(): boolean {
  return openCalls.size > 0 || performance.now() - lastSettledAtMs < APPEARANCE_DELAY_MS;
}

/** A picker's call never settles once Android has destroyed the activity, and must not keep the app lock off. */
export function clearSystemUiCalls(): void {
  openCalls.clear();
}
