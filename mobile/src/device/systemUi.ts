import { SECOND_MS } from "@inchstones/core";

/** Android's print dialog appears just after its call has resolved. */
const APPEARANCE_DELAY_MS = SECOND_MS;

let openCount = 0;
let lastSettledAtMs = -Infinity;

/**
 * Wraps a call that opens a picker, camera, share sheet or permission prompt. Android reports these as leaving the
 * app, which would trigger the app lock.
 */
export async function runWithSystemUi<Result>(open: () => Promise<Result>): Promise<Result> {
  openCount += 1;
  try {
    return await open();
  } finally {
    openCount -= 1;
    lastSettledAtMs = performance.now();
  }
}

export function isSystemUiOpen(): boolean {
  return openCount > 0 || performance.now() - lastSettledAtMs < APPEARANCE_DELAY_MS;
}
