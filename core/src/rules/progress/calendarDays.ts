import { IANAZone } from "luxon";
import { DAY_MS, MINUTE_MS } from "../../durations";

/** Maps epoch milliseconds to a day number: the count of calendar days since 1970-01-01. */
export type DayNumberLookup = (epochMs: number) => number;

/** No zone changes its UTC offset twice within this span. */
const BLOCK_MS = 4 * DAY_MS;

interface OffsetBlock {
  startMs: number;
  transitionMs: number;
  minutesBefore: number;
  minutesAfter: number;
}

function findOffsetBlock(zone: IANAZone, blockIndex: number): OffsetBlock {
  const startMs = blockIndex * BLOCK_MS;
  let lowMs = startMs;
  let highMs = startMs + BLOCK_MS;
  const minutesBefore = zone.offset(lowMs);
  const minutesAfter = zone.offset(highMs);
  while (minutesBefore !== minutesAfter && highMs - lowMs > 1) {
    const middleMs = Math.floor((lowMs + highMs) / 2);
    if (zone.offset(middleMs) === minutesBefore) lowMs = middleMs;
    else highMs = middleMs;
  }
  return { startMs, transitionMs: highMs, minutesBefore, minutesAfter };
}

/** The returned function caches UTC offsets, because each luxon offset lookup formats a date through Intl. */
export function createDayNumberLookup(timeZone: string): DayNumberLookup {
  const zone = IANAZone.create(timeZone);
  const blocksByIndex = new Map<number, OffsetBlock>();

  function getBlock(epochMs: number): OffsetBlock {
    const blockIndex = Math.floor(epochMs / BLOCK_MS);
    let block = blocksByIndex.get(blockIndex);
    if (!block) {
      block = findOffsetBlock(zone, blockIndex);
      blocksByIndex.set(blockIndex, block);
    }
    return block;
  }

  // Entries arrive in time order, so most fall in the same block as the previous one.
  let block = getBlock(0);
  return (epochMs) => {
    if (epochMs < block.startMs || epochMs >= block.startMs + BLOCK_MS) block = getBlock(epochMs);
    const offsetMinutes = epochMs < block.transitionMs ? block.minutesBefore : block.minutesAfter;
    return Math.floor((epochMs + offsetMinutes * MINUTE_MS) / DAY_MS);
  };
}
