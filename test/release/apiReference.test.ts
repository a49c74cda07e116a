import { readFileSync } from "node:fs";
import { join } from "node:path";
import { renderApiReference } from "../../dev/docs/apiReference";

test("docs/api.md matches the validators (npm run docs:api regenerates it)", () => {
  const page = readFileSync(join(__dirname, "../../docs/api.md"), "utf8");

  expect(page).toBe(renderApiReference(page));
});
