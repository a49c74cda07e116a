import { randomBytes } from "node:crypto";
import { parseSettings } from "../src/config/settings";

const KEY = randomBytes(32).toString("base64");

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://app@localhost/inchstones",
  DATA_KEYS: `first:${KEY}`,
  INDEX_KEY: KEY,
  SMTP_URL: "smtp://localhost:25",
  MAIL_FROM: "Inchstones <hello@clinic.example>",
  PUBLIC_URL: "https://clinic.example/",
};

function listProblems(environment) {
  try {
    parseSettings(environment);
    return [];
  } catch (error) {
    return error.message.split("\n");
  }
}

test("every missing setting is named in one message", () => {
  expect(listProblems({})).toEqual(Object.keys(REQUIRED_SETTINGS).map((name) => `${name} is missing`));
});

test("a missing setting and an insecure one are reported together", () => {
  expect(listProblems({ ...REQUIRED_SETTINGS, INDEX_KEY: " ", HOST: "0.0.0.0" })).toEqual([
    "INDEX_KEY is missing",
    expect.stringMatching(/^HOST is not loopback/),
  ]);
});

test("a blank optional setting takes its default", () => {
  const settings = parseSettings({ ...REQUIRED_SETTINGS, HOST: "", PORT: "", RATE_LIMIT_SCALE: "" });

  expect(settings).toMatchObject({ HOST: "127.0.0.1", PORT: 4000, RATE_LIMIT_SCALE: 1 });
});

test("PUBLIC_URL loses its trailing slash", () => {
  expect(parseSettings(REQUIRED_SETTINGS).PUBLIC_URL).toBe("https://clinic.example");
});

test.each([
  ["DATABASE_URL needs a postgres:// URL", { DATABASE_URL: "mysql://localhost/inchstones" }],
  ["SMTP_URL needs an smtp:// or smtps:// URL", { SMTP_URL: "mail.example:587" }],
  ["MAIL_FROM needs an email address", { MAIL_FROM: "Inchstones" }],
  ["PUBLIC_URL needs an https:// URL", { PUBLIC_URL: "clinic.example" }],
  ["PUBLIC_URL needs https:// unless", { PUBLIC_URL: "http://clinic.example" }],
  ["PUBLIC_URL needs https:// unless", { PUBLIC_URL: "http://127.0.0.1.clinic.example" }],
  ["PORT needs a whole number", { PORT: "http" }],
  ["PORT needs a whole number", { PORT: "70000" }],
  ["INDEX_KEY needs the base64 of 32 bytes", { INDEX_KEY: "c2hvcnQ=" }],
  ["DATA_KEYS needs comma-separated entries", { DATA_KEYS: KEY }],
  ["DATA_KEYS needs the base64 of 32 bytes", { DATA_KEYS: `first:${KEY},second:c2hvcnQ=` }],
  ["DATA_KEYS has two keys with the same id", { DATA_KEYS: `first:${KEY}, first:${KEY}` }],
  ["TRUST_PROXY needs IP addresses", { TRUST_PROXY: "true" }],
  ["RATE_LIMIT_SCALE needs a number above 0", { RATE_LIMIT_SCALE: "0" }],
  ["HOST is not loopback, so HTTPS needs", { HOST: "0.0.0.0" }],
  ["TLS_KEY_FILE is missing", { TLS_CERT_FILE: __filename }],
  ["TLS_CERT_FILE is missing", { TLS_KEY_FILE: __filename }],
  ["TLS_KEY_FILE cannot be read (ENOENT)", { TLS_CERT_FILE: __filename, TLS_KEY_FILE: `${__filename}.pem` }],
])("%s", (expectedProblem, overrides) => {
  expect(listProblems({ ...REQUIRED_SETTINGS, ...overrides })).toEqual([
    expect.stringContaining(expectedProblem),
  ]);
});

test.each([
  { PUBLIC_URL: "http://localhost:4000" },
  { PUBLIC_URL: "http://[::1]:4000", HOST: "::1" },
  { HOST: "0.0.0.0", TRUST_PROXY: "10.0.0.0/8, loopback" },
  { DATABASE_URL: "postgresql://app@/inchstones?host=/var/run/postgresql" },
  { SMTP_URL: "smtps://user:pass%40word@mail.example" },
])("%j is accepted", (overrides) => {
  expect(listProblems({ ...REQUIRED_SETTINGS, ...overrides })).toEqual([]);
});
