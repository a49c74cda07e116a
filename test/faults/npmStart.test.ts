import { spawn } from "node:child_process";
import { once } from "node:events";
import { copyFileSync, mkdirSync, symlinkSync } from "node:fs";
import { dirname, join } from "node:path";
import { createClient } from "../support/api";
import { waitUntil } from "../support/wait";
import { NODE_PATH, ROOT_DIRECTORY } from "./support/builtServer";
import { setUpDeployment } from "./support/deployment";

const deployment = setUpDeployment();

/** A project with the real package.json, whose backend/dist is the deployment's build. */
function createProjectDirectory() {
  const directory = join(dirname(deployment.buildDirectory), "project");
  mkdirSync(join(directory, "backend"), { recursive: true });
  symlinkSync(deployment.buildDirectory, join(directory, "backend/dist"));
  copyFileSync(join(ROOT_DIRECTORY, "package.json"), join(directory, "package.json"));
  return directory;
}

test("SIGTERM to npm start stops the server", async () => {
  const env = { ...process.env, ...deployment.settings, NODE_PATH, npm_config_update_notifier: "false" };
  // Its own process group, so that a server that outlives npm can be killed.
  const npm = spawn("npm", ["start"], { cwd: createProjectDirectory(), env, detached: true });
  let output = "";
  npm.stdout.on("data", (chunk) => (output += chunk));
  const [, port] = await waitUntil(() => /"port":(\d+),"msg":"listening"/.exec(output));

  npm.kill("SIGTERM");
  await once(npm, "exit");

  const response = await createClient({ url: `http://127.0.0.1:${port}` })
    .get("/health")
    .catch(() => undefined);
  if (response) process.kill(-npm.pid, "SIGKILL");
  expect(response?.status).toBeUndefined();
  await waitUntil(() => output.includes("shutting down"));
});
