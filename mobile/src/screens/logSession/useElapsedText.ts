import { HOUR_MS, SECOND_MS } from "@inchstones/core";
import { Duration } from "luxon";
import { useEffect, useState } from "react";
import { useServerClock } from "../../hooks/useServerClock";

/** A clock face for `getElapsedMs`. While `isRunning`, it follows the server-corrected clock. */
export function useElapsedText(isRunning: boolean, getElapsedMs: (nowMs: number) => number): string {
  const getServerTime = useServerClock();
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(getServerTime()), SECOND_MS);
    return () => clearInterval(interval);
  }, [isRunning, getServerTime]);

  const elapsedMs = getElapsedMs(now.getTime());
  return Duration.fromMillis(elapsedMs).toFormat(elapsedMs >= HOUR_MS ? "h:mm:ss" : "mm:ss");
}
