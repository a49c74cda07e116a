import { readFileSync } from "node:fs";
import { join } from "node:path";
import { LIMITS } from "@inchstones/core";

test("the table in docs/operations.md has every limit with its value", () => {
  const manual = readFileSync(join(__dirname, "../../docs/operations.md"), "utf8");
  const rows = [...manual.matchAll(/\| +([\d,]+) +\| `(\w+)` +\|$/gm)];

  expect(
    Object.fromEntries(rows.map(([, value, name]) => [name, Number(value.replaceAll(",", ""))])),
  ).toEqual(LIMITS);
});
