import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** The headless shell comes first, because it opens a page in less time than the full browser. */
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

export function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error("Chromium was not found. Install it on PATH, or set CHROMIUM_PATH.");
  return executablePath;
}
