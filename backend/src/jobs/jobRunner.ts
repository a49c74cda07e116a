import { setTimeout } from "node:timers/promises";
import { Logger, run, type Runner, type RunnerOptions, type Task } from "graphile-worker";
import type { Pool } from "pg";
import { z } from "zod";
import { SEND_MAIL_TASK } from "../models/outgoingMailModel";
import type { ServiceContext } from "../services/context";
import { sendQueuedMail } from "../services/mailService";
import { scheduledJobs } from "./scheduledJobs";

const CONCURRENT_JOBS = 4;
const RESTART_DELAY_MS = 1000;

const mailPayloadSchema = z.object({ id: z.string() });

export interface JobRunner {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

function buildRunnerOptions(pool: Pool, context: ServiceContext): RunnerOptions {
  /** graphile-worker stores and logs error messages, which can quote query parameters, so it gets a generic one. */
  function buildJobHandler(name: string, work: (payload: unknown) => Promise<void>): [string, Task] {
    const task: Task = (payload) =>
      work(payload).catch((error: unknown) => {
        context.logger.error({ error, job: name }, "job failed");
        throw new Error(`Job ${name} failed; see the server log`);
      });
    return [name, task];
  }

  return {
    pgPool: pool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    // Without batching, a database outage while a job's result is being saved is an unhandled rejection that
    // ends the process. With it, only the runner stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message, metadata) => {
      // `metadata.failure` marks a failed job, which buildJobHandler has already logged.
      if (level === "error" && !metadata?.failure) context.logger.error(message);
    }),
    // One attempt each: the next scheduled run is the retry.
    crontab: scheduledJobs.map((job) => `${job.schedule} ${job.name} ?max=1`).join("\n"),
    taskList: Object.fromEntries([
      buildJobHandler(SEND_MAIL_TASK, (payload) =>
        sendQueuedMail(context, mailPayloadSchema.parse(payload).id),
      ),
      ...scheduledJobs.map((job) => buildJobHandler(job.name, () => job.run(context, pool))),
    ]),
  };
}

/** Runs queued mail and the scheduled jobs, and restarts the runner whenever a database outage stops it. */
export function startJobRunner(pool: Pool, context: ServiceContext): JobRunner {
  let runner: Runner | undefined;
  let isStopping = false;

  async function superviseRunner(): Promise<void> {
    while (!isStopping) {
      try {
        runner = await run(buildRunnerOptions(pool, context));
        await (isStopping ? runner.stop() : runner.promise);
      } catch (error) {
        context.logger.warn({ error }, "job runner failed");
      }
      runner = undefined;
      if (!isStopping) await setTimeout(RESTART_DELAY_MS);
    }
  }

  const supervision = superviseRunner();
  return {
    async stop() {
      isStopping = true;
      // Runner.stop() rejects if the runner is already stopping by itself.
      await Promise.allSettled([runner?.stop(), supervision]);
    },
  };
}
