import type { Pool } from "pg";
import { deleteExhaustedJobs, unlockAbandonedJobs } from "../models/jobQueue";
import { sendDueDigests } from "../services/activity/digestService";
import { settlePendingCircles } from "../services/circle/revocationService";
import type { ServiceContext } from "../services/context";
import { purgeExpiredData } from "../services/deletion/purgeService";

/** Runs on one of the servers at each scheduled time. Runs may overlap, so `run` must be idempotent. */
export interface ScheduledJob {
  name: string;
  /** Cron expression, in UTC. */
  schedule: string;
  run(context: ServiceContext, pool: Pool): Promise<void>;
}

const EVERY_MINUTE = "* * * * *";
const EVERY_TEN_MINUTES = "*/10 * * * *";

export const scheduledJobs: ScheduledJob[] = [
  { name: "sendDueDigests", schedule: EVERY_MINUTE, run: sendDueDigests },
  { name: "settlePendingCircles", schedule: EVERY_MINUTE, run: settlePendingCircles },
  { name: "purgeExpiredData", schedule: EVERY_TEN_MINUTES, run: purgeExpiredData },
  {
    name: "maintainJobQueue",
    schedule: EVERY_MINUTE,
    async run(_context, pool) {
      await unlockAbandonedJobs(pool);
      await deleteExhaustedJobs(pool);
    },
  },
];
