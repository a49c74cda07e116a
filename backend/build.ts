import { cpSync, rmSync } from "node:fs";
import { buildSync } from "esbuild";
import { dependencies } from "./package.json";

const OUTPUT_DIRECTORY = "dist";

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
buildSync({
  entryPoints: { index: "index.ts", passwordWorker: "src/security/passwordWorker.ts" },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: "node",
  target: "node20",
  sourcemap: true,
  // The core package is TypeScript source, so it is the only dependency that is bundled.
  external: Object.keys(dependencies).filter((name) => name !== "@inchstones/core"),
  logLevel: "warning",
});
cpSync("migrations", `${OUTPUT_DIRECTORY}/migrations`, { recursive: true });
