import { Logger, run, type Runner } from "graphile-worker";
import type { Pool } from "pg";
import { z } from "zod";
import { SEND_MAIL_TASK } from "../models/outgoingMailModel";
import type { ServiceContext } from "../services/context";
import { sendQueuedMail } from "../services/mailService";
import { scheduledJobs } from "./scheduledJobs";

const CONCURRENT_JOBS = 4;

const mailPayloadSchema = z.object({ id: z.string() });

export function startJobRunner(pool: Pool, context: ServiceContext): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === "error") context.logger.error(message);
    }),
    crontab: scheduledJobs.map((job) => `${job.schedule} ${job.name}`).join("\n"),
    taskList: {
      [SEND_MAIL_TASK]: (payload) => sendQueuedMail(context, mailPayloadSchema.parse(payload).id),
      ...Object.fromEntries(scheduledJobs.map((job) => [job.name, () => job.run(context)])),
    },
  });
}
