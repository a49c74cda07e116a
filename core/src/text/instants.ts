import { DAY_MS, MINUTE_MS, SECOND_MS } from "../durations";

/** Returns a function from a count of `unitMs` since the epoch to that instant's ISO text, sliced and cached. */
function createPartFormatter(
  unitMs: number,
  startIndex: number,
  endIndex: number,
): (count: number) => string {
  const partsByCount = new Map<number, string>();
  return (count) => {
    let part = partsByCount.get(count);
    if (!part) {
      part = new Date(count * unitMs).toISOString().slice(startIndex, endIndex);
      partsByCount.set(count, part);
    }
    return part;
  };
}

// The parts are "2026-03-31T", "09:30:", "05" and ".250Z". The supported years bound the cache of days.
const formatDay = createPartFormatter(DAY_MS, 0, 11);
const formatMinute = createPartFormatter(MINUTE_MS, 11, 17);
const formatSecond = createPartFormatter(SECOND_MS, 17, 19);
const formatMillisecond = createPartFormatter(1, 19, 24);

/** Equals `toISOString` for four-digit years at a fraction of the cost. A chart has hundreds of instants. */
export function formatIsoInstant(epochMs: number): string {
  const day = Math.floor(epochMs / DAY_MS);
  const msOfDay = Math.floor(epochMs - day * DAY_MS);
  return (
    formatDay(day) +
    formatMinute(Math.floor(msOfDay / MINUTE_MS)) +
    formatSecond(Math.floor((msOfDay % MINUTE_MS) / SECOND_MS)) +
    formatMillisecond(msOfDay % SECOND_MS)
  );
}
