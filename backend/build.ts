import { cpSync, rmSync } from "node:fs";
import { join, resolve } from "node:path";
import { buildSync } from "esbuild";
import { dependencies } from "./package.json";

// Usage: tsx build.ts [parent directory of dist]
const outputDirectory = resolve(process.argv[2] ?? __dirname, "dist");

rmSync(outputDirectory, { recursive: true, force: true });
buildSync({
  absWorkingDir: __dirname,
  entryPoints: {
    index: "index.ts",
    admin: "admin.ts",
    healthCheck: "healthCheck.ts",
    passwordWorker: "src/security/passwordWorker.ts",
    sheetWorker: "src/sheets/sheetWorker.ts",
  },
  outdir: outputDirectory,
  bundle: true,
  platform: "node",
  target: "node20",
  sourcemap: true,
  // The core package is TypeScript source, so it is the only dependency that is bundled.
  external: Object.keys(dependencies).filter((name) => name !== "@inchstones/core"),
  logLevel: "warning",
});
cpSync(join(__dirname, "migrations"), join(outputDirectory, "migrations"), { recursive: true });
