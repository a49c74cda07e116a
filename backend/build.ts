import { cpSync, rmSync } from "node:fs";
import { join, resolve } from "node:path";
import { buildSync } from "esbuild";
import { dependencies } from "./package.json";

// Usage: tsx build.ts [parent directory of dist]
const outputDirectory = resolve(process.argv[2] ?? __dirname, "dist");

// The core package is TypeScript source. The others are hundreds of small modules, which take less memory as one file.
const BUNDLED_DEPENDENCIES = [
  "@inchstones/core",
  "@stdlib/stats-base-dists-t-quantile",
  "drizzle-orm",
  "es-toolkit",
];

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
  external: Object.keys(dependencies).filter((name) => !BUNDLED_DEPENDENCIES.includes(name)),
  logLevel: "warning",
});
cpSync(join(__dirname, "migrations"), join(outputDirectory, "migrations"), { recursive: true });
