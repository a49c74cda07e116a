import { join } from "node:path";

/** The server options for running from source instead of from the build. */
export const SOURCE_PATHS = {
  migrationsDirectory: join(__dirname, "../backend/migrations"),
  passwordWorkerPath: join(__dirname, "passwordWorker.cjs"),
  sheetWorkerPath: join(__dirname, "sheetWorker.cjs"),
};
