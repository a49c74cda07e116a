import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import express from "express";
import { BROWSER_PROJECT_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT, EXPORT_ARGUMENTS } from "../../dev/expo";

/** Exports a minified browser build of the app and serves it on loopback. */
export async function serveBrowserBuild() {
  const outputDirectory = mkdtempSync(join(tmpdir(), "inchstones-browser-"));
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, ...EXPORT_ARGUMENTS, "--platform", "web", "--output-dir", outputDirectory],
    {
      cwd: BROWSER_PROJECT_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: "pipe",
    },
  );
  const server = express()
    .use(express.static(outputDirectory))
    .use((_request, response) => response.sendFile(join(outputDirectory, "index.html")))
    .listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      rmSync(outputDirectory, { recursive: true });
    },
  };
}
