import js from "@eslint/js";
import i18next from "eslint-plugin-i18next";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["test/**", "*/tests/**"];

const NO_TOOLING = {
  regex: "(^|/)(dev|test|tests|bench)/",
  message: "Product source must not import dev or test code.",
};
const NO_MOBILE = { regex: "(^|/)mobile(/|$)", message: "The backend must not import the app." };
const NO_BACKEND = { regex: "(^|/)backend(/|$)", message: "The app must not import the backend." };
const NO_CORE_PATHS = { regex: "(^|/)core/", message: "Import core as @inchstones/core." };
const NO_SQL = { regex: "^(pg|drizzle-orm)(/|$)", message: "Only models hold SQL." };
const NO_HTTP = {
  regex: "^(express|ws|node:https?)$|/(routes|controllers|middleware)(/|$)",
  message: "This layer knows no HTTP.",
};
const NO_NATIVE_MODULES = {
  regex: "^expo-(?!font|image$|status-bar)|^@react-native-(async-storage|community)/|/phone/",
  message: "Use the Device that the entry point hands in.",
};

/** The directories of mobile/src, lowest first. Each imports only from those before it. */
const APP_LAYERS = [
  "utils",
  "i18n",
  "device",
  "theme",
  "format",
  "components",
  "api",
  "offline",
  "auth",
  "hooks",
  "notifications",
  "features",
  "screens",
  "navigation",
];

/** The route declarations are exempt, because whatever navigates needs them. */
function forbidLayersAbove(layer) {
  const higherLayers = APP_LAYERS.slice(APP_LAYERS.indexOf(layer) + 1);
  return {
    regex: `^(\\.\\./)+(${higherLayers.join("|")})(/(?!routes$|orgRoutes$)|$)`,
    message: `${layer} must not import from a higher layer.`,
  };
}

const NO_ENVIRONMENT_FLAGS = {
  selector: "Identifier[name=/^(__DEV__|NODE_ENV)$/]",
  message: "Entry points choose implementations.",
};
// luxon takes these names from formatToParts, whose parts Hermes on iOS labels correctly only in US English.
const NO_LUXON_NAMES = [
  "MemberExpression[object.name='Info'][property.name=/^(weekdays|months|meridiems|eras)/]",
  "Identifier[name=/^(weekday|month|offsetName)(Short|Long)$/]",
  "CallExpression[callee.property.name='toFormat'] Literal[value=/ccc|EEE|LLL|MMM|ZZZZ|[aG]/]",
].map((selector) => ({ selector, message: "This is blank on an iPhone. Use toLocaleString." }));

const TEXT_NAME =
  /^(label|title|subtitle|heading|message|hint|description|placeholder|caption|aria-label)$|(Label|Title|Message|Hint)$/;
const NOT_IN_ERROR = ":not(NewExpression[callee.name=/^(StalledTransfer)?Error$/] *)";
const NO_LITERAL_TEXT = [
  `Literal[value=/[A-Za-z]{2} [a-z]{2}/]${NOT_IN_ERROR}:not(ExpressionStatement > *)`,
  `TemplateElement[value.raw=/^[^<{;=]*[A-Za-z]{2} [a-z]{2}[^>};=]*$/]${NOT_IN_ERROR}`,
  `Property[key.name=${TEXT_NAME}] > Literal[value=/^[A-Z][a-z]/]`,
].map((selector) => ({ selector, message: "Move this text to core/src/locales." }));
/** The API reference, logs and Express settings are not for users. */
const NOT_FOR_DEVELOPERS = `:not(${[
  "Property[key.name='summary'] *",
  "CallExpression[callee.property.name=/^(describe|meta|set|debug|info|warn|error)$/] > .arguments",
  "CallExpression[callee.property.name=/^(describe|meta)$/] > .arguments *",
].join()})`;
const NO_EARLY_TRANSLATION = {
  selector: "CallExpression[callee.name='t']:not(:function *)",
  message: "The language is not known at import time. Store the key instead.",
};

const BACKEND = [NO_TOOLING, NO_MOBILE, NO_CORE_PATHS];
const MOBILE = [NO_TOOLING, NO_BACKEND, NO_CORE_PATHS];
const APP = [...MOBILE, NO_NATIVE_MODULES];

function restrictImports(files, patterns) {
  return { files, rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] } };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", ".dev/", "test-results/", "mobile/android/", "mobile/ios/"]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  { files: ["**/*.{js,cjs}", ...TEST_FILES], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["{mobile,dev/browser}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["{core,backend,mobile}/src/**", "{backend,mobile}/*.{ts,tsx}"],
    rules: {
      "no-restricted-syntax": ["error", NO_ENVIRONMENT_FLAGS, ...NO_LUXON_NAMES],
    },
  },
  {
    files: ["core/src/**", "backend/src/{app.ts,{controllers,mail,middleware,routes,services}/**}"],
    rules: {
      "no-restricted-syntax": [
        "error",
        NO_ENVIRONMENT_FLAGS,
        ...NO_LUXON_NAMES,
        ...NO_LITERAL_TEXT.map((rule) => ({ ...rule, selector: rule.selector + NOT_FOR_DEVELOPERS })),
      ],
    },
  },
  {
    files: ["mobile/src/**"],
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": { include: [TEXT_NAME] },
          words: { exclude: [/^[^A-Za-z]*$/, /^[a-z][\w.-]*$/] },
        },
      ],
      "no-restricted-syntax": [
        "error",
        NO_ENVIRONMENT_FLAGS,
        ...NO_LUXON_NAMES,
        ...NO_LITERAL_TEXT,
        NO_EARLY_TRANSLATION,
      ],
    },
  },

  // A later entry replaces an earlier one for the files that both match.
  restrictImports(
    ["core/src/**"],
    [
      NO_TOOLING,
      NO_MOBILE,
      NO_BACKEND,
      {
        regex: "^(?!\\.|zod$|luxon$|es-toolkit$|i18next$)",
        message: "core imports only zod, luxon, es-toolkit and i18next.",
      },
    ],
  ),
  restrictImports(["backend/*.ts", "backend/src/**"], BACKEND),
  restrictImports(
    ["backend/src/{routes,controllers}/**"],
    [...BACKEND, NO_SQL, { regex: "/models/", message: "Call a service." }],
  ),
  restrictImports(["backend/src/services/**"], [...BACKEND, NO_SQL, NO_HTTP]),
  restrictImports(
    ["backend/src/models/**"],
    [...BACKEND, NO_HTTP, { regex: "/services/", message: "Models hold no rules." }],
  ),
  restrictImports(["mobile/{index,phoneDevice}.ts"], MOBILE),
  restrictImports(["mobile/App.tsx"], APP),
  APP_LAYERS.map((layer) => restrictImports([`mobile/src/${layer}/**`], [...APP, forbidLayersAbove(layer)])),
  restrictImports(
    ["mobile/src/components/**"],
    [
      ...APP,
      forbidLayersAbove("components"),
      { regex: "^(axios|@tanstack/)", allowTypeImports: true, message: "Components do not fetch." },
    ],
  ),
  ["device", "components"].map((layer) =>
    restrictImports([`mobile/src/${layer}/phone/**`], [...MOBILE, forbidLayersAbove(layer)]),
  ),
  restrictImports(
    ["mobile/src/screens/**"],
    [
      ...APP,
      forbidLayersAbove("screens"),
      { regex: "^\\.\\./\\w+/|/screens/", message: "Move what screen directories share to features." },
      {
        regex: "^(axios|@tanstack/)|/offline/|/api/(?!requestError)",
        allowTypeImports: true,
        message: "Screens reach data through hooks.",
      },
    ],
  ),
);
