import type { ServiceContext } from "../services/context";

export interface ScheduledJob {
  name: string;
  /** Cron expression, in UTC. */
  schedule: string;
  run(context: ServiceContext): Promise<void>;
}

export const scheduledJobs: ScheduledJob[] = [];
