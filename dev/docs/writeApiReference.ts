import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { renderApiReference } from "./apiReference";

const pagePath = join(__dirname, "../../docs/api.md");

writeFileSync(pagePath, renderApiReference(readFileSync(pagePath, "utf8")));
