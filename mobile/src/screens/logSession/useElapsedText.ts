import { HOUR_MS, SECOND_MS } from "@inchstones/core";
import { Duration } from "luxon";
import { useEffect, useState } from "react";

/** A clock face for `getElapsedMs`. While `isRunning`, it follows `getTimeMs`, which must be stable. */
export function useElapsedText(
  isRunning: boolean,
  getTimeMs: () => number,
  getElapsedMs: (nowMs: number) => number,
): string {
  const [nowMs, setNowMs] = useState(getTimeMs);
  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNowMs(getTimeMs()), SECOND_MS);
    return () => clearInterval(interval);
  }, [isRunning, getTimeMs]);

  const elapsedMs = getElapsedMs(nowMs);
  return Duration.fromMillis(elapsedMs).toFormat(elapsedMs >= HOUR_MS ? "h:mm:ss" : "mm:ss");
}
