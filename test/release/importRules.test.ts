import { spawnSync } from "node:child_process";
import { join } from "node:path";

function lintImports(filePath: string, specifiers: string[]) {
  const { stdout } = spawnSync(
    "npx",
    ["eslint", "--stdin", "--stdin-filename", filePath, "--format", "json"],
    {
      cwd: join(__dirname, "../.."),
      input: specifiers.map((specifier) => `import "${specifier}";\n`).join(""),
      encoding: "utf8",
    },
  );
  const messages = JSON.parse(stdout)[0].messages.filter(({ ruleId }) =>
    ruleId.endsWith("no-restricted-imports"),
  );
  return specifiers.filter((_specifier, index) => messages.some(({ line }) => line === index + 1));
}

test.each([
  ["core/src/rules/example.ts", ["pg", "react", "../../../backend/src/app"]],
  [
    "backend/src/services/example.ts",
    ["express", "drizzle-orm", "../../../dev/postgres", "../../../mobile/App"],
  ],
  [
    "mobile/src/components/Example.tsx",
    ["axios", "../hooks/useGoals", "expo-camera", "../../../test/memory/server"],
  ],
])("ESLint rejects the forbidden imports of %s", (filePath, specifiers) => {
  expect(lintImports(filePath, specifiers)).toEqual(specifiers);
});
