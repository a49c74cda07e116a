import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, EXPORT_ARGUMENTS } from "./expo";

const MOBILE_DIRECTORY = join(__dirname, "../mobile");
const PLATFORMS = ["ios", "android"];
/** Source map paths are relative to the repository root. */
const ENTRY_PATH = "/mobile/index.ts";
const TOOLING_PATH = /^\/(dev|test|bench|backend|\w+\/tests)\//;

function listBundledSources(platform: string): string[] {
  const directory = join(MOBILE_DIRECTORY, "dist/_expo/static/js", platform);
  const mapNames = readdirSync(directory).filter((name) => name.endsWith(".map"));
  return mapNames.flatMap(
    (name) => (JSON.parse(readFileSync(join(directory, name), "utf8")) as { sources: string[] }).sources,
  );
}

// The Hermes compiler has no build for Linux on Arm, and store builds compile their own bytecode.
execFileSync(process.execPath, [EXPO_CLI_PATH, ...EXPORT_ARGUMENTS, "--source-maps", "--no-bytecode"], {
  cwd: MOBILE_DIRECTORY,
  env: { EXPO_PUBLIC_API_URL: "https://api.inchstones.example", ...process.env, ...EXPO_ENVIRONMENT },
  stdio: "inherit",
});

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.includes(ENTRY_PATH))
    throw new Error(`The ${platform} source map does not list ${ENTRY_PATH}`);
  const forbiddenSources = sources.filter((source) => TOOLING_PATH.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle includes ${forbiddenSources.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
