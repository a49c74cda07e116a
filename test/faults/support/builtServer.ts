import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { copyFileSync, mkdtempSync, realpathSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { waitUntil } from "../../support/wait";

export const ROOT_DIRECTORY = join(__dirname, "../../..");

/** Lets a build outside the repository find its external packages. */
export const NODE_PATH = ["backend/node_modules", "node_modules"]
  .map((path) => join(ROOT_DIRECTORY, path))
  .join(delimiter);

/** Runs the production build into a temporary directory. */
export function buildServer() {
  const parentDirectory = realpathSync(mkdtempSync(join(tmpdir(), "inchstones-build-")));
  execFileSync(process.execPath, ["--import", "tsx", "backend/build.ts", parentDirectory], {
    cwd: ROOT_DIRECTORY,
  });
  return {
    directory: join(parentDirectory, "dist"),
    remove: () => rmSync(parentDirectory, { recursive: true }),
  };
}

/** At the real cost, each sign-up and sign-in takes about half a second of CPU time. */
export function lowerBcryptCost(buildDirectory: string) {
  const workerPath = join(buildDirectory, "passwordWorker.js");
  renameSync(workerPath, join(buildDirectory, "builtPasswordWorker.js"));
  copyFileSync(join(__dirname, "lowCostPasswordWorker.cjs"), workerPath);
}

/** Runs `scriptPath` with `settings` and PostgreSQL's own variables as its whole environment. */
export function spawnScript(scriptPath: string, args: string[], settings: object) {
  const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith("PG"));
  const env = { ...Object.fromEntries(postgresVariables), NODE_PATH, ...settings };
  const child = spawn(process.execPath, [scriptPath, ...args], { env });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
  const exit = once(child, "close").then(([exitCode]) => ({ exitCode, output }));

  return {
    pid: child.pid!,
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    isRunning: () => child.exitCode === null && child.signalCode === null,
    readOutput: () => output,
    waitForExit: () => exit,
    waitForOutput: (pattern: RegExp) =>
      waitUntil(() => {
        const match = pattern.exec(output);
        if (!match && child.stdout.closed)
          throw new Error(`Process exited without printing ${pattern}:\n${output}`);
        return match;
      }),
    kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return exit;
    },
  };
}
