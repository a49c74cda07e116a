import type { ServerClient } from "../../api/client";
import type { ServerClock } from "../../api/serverClock";
import type { OutboxRecord } from "./kinds";

/**
 * The `records` that were dated by an unconfirmed clock, which a response has corrected since. The clock may have
 * gone wrong before or after the save, so only the author knows the right time.
 */
export async function listMisdatedRecords(
  records: OutboxRecord[],
  client: ServerClient,
  clock: ServerClock,
): Promise<OutboxRecord[]> {
  const uncheckedRecords = records.filter(({ clockCorrectionCount }) => clockCorrectionCount !== undefined);
  // Any response confirms the clock.
  if (uncheckedRecords.length > 0 && !clock.isConfirmed()) await client.callEndpoint("getAccount", {});
  return uncheckedRecords.filter(
    ({ clockCorrectionCount }) => clockCorrectionCount !== clock.getCorrectionCount(),
  );
}
