import { readdirSync, readFileSync } from "node:fs";
import { join, relative, resolve } from "node:path";
import { postEmailLink } from "../../backend/tests/support/accounts";
import { openBoard } from "../../backend/tests/support/boardClient";
import { createClient, createFamily, generateEmail } from "../support/api";
import { ROOT_DIRECTORY } from "./support/builtServer";
import { createCertificate } from "./support/certificate";
import { generateKey, setUpDeployment } from "./support/deployment";
import { startDatabaseProxy } from "./support/tcpProxy";

const deployment = setUpDeployment({ hasRealBcryptCost: true });
let proxiedServer;
let family;

beforeAll(async () => {
  // At this scale an IP address may request 3 codes.
  proxiedServer = await deployment.startServer({ TRUST_PROXY: "loopback", RATE_LIMIT_SCALE: "0.02" });
  family = await createFamily(proxiedServer);
});

async function expectStartFailure(overrides: object, expectedProblem: string) {
  const { exitCode, output } = await deployment.spawnEntry("index.js", [], overrides).waitForExit();

  expect(output.trim().split("\n")).toEqual([
    "Inchstones cannot run:",
    expect.stringContaining(expectedProblem),
  ]);
  expect(exitCode).toBe(1);
}

const OWN_SOURCE_PATTERN = /^((core|backend)\/src\/|backend\/\w+\.ts$)/;
/** Drizzle's own source maps put its files in node_modules/src. */
const BUNDLED_LIBRARY_PATTERN = /^node_modules\/(@stdlib|es-toolkit|drizzle-orm|src)\//;

test("the server bundle holds only backend and core source, and three named libraries", () => {
  const { buildDirectory } = deployment;
  const sourcePaths = readdirSync(buildDirectory)
    .filter((fileName) => fileName.endsWith(".js"))
    .flatMap((fileName) => JSON.parse(readFileSync(join(buildDirectory, `${fileName}.map`), "utf8")).sources)
    .map((source) => relative(ROOT_DIRECTORY, resolve(buildDirectory, source)));

  expect(sourcePaths).toContain("backend/src/server.ts");
  expect(
    sourcePaths.filter((path) => !OWN_SOURCE_PATTERN.test(path) && !BUNDLED_LIBRARY_PATTERN.test(path)),
  ).toEqual([]);
});

describe("the server exits with one short message", () => {
  test("for a missing setting", async () => {
    await expectStartFailure({ DATA_KEYS: "" }, "DATA_KEYS is missing");
  });

  test("for an unreachable database", async () => {
    const proxy = await startDatabaseProxy(deployment.settings.DATABASE_URL);
    await proxy.stop();

    await expectStartFailure({ DATABASE_URL: proxy.url }, "Cannot connect to PostgreSQL at DATABASE_URL");
  });

  test("for a port in use", async () => {
    await expectStartFailure({ PORT: proxiedServer.port }, "address already in use");
  });

  test("for a data key that is not the database's", async () => {
    await expectStartFailure({ DATA_KEYS: `first:${generateKey()}` }, 'DATA_KEYS lacks the key "first"');
  });

  test("for an index key that is not the database's", async () => {
    await expectStartFailure({ INDEX_KEY: generateKey() }, "INDEX_KEY is not the key");
  });
});

describe("behind a named proxy", () => {
  test("a request that reached the proxy over HTTPS is served", async () => {
    await family.owner.get("/children").set("X-Forwarded-Proto", "https").expect(200);
  });

  test("a request that reached the proxy over HTTP is refused", async () => {
    const { body } = await family.owner.get("/children").set("X-Forwarded-Proto", "http").expect(403);

    expect(body.error.code).toBe("https-required");
  });

  test("a socket that reached the proxy over HTTP is refused", async () => {
    const handshake = openBoard(proxiedServer, family.owner, family.child.id, {
      headers: { "X-Forwarded-Proto": "http" },
    });

    await expect(handshake).rejects.toThrow("403");
  });

  test("attempts count against the address that the proxy saw", async () => {
    const requestCode = (forwardedFor: string) =>
      postEmailLink(proxiedServer, { email: generateEmail() }).set({
        "X-Forwarded-Proto": "https",
        "X-Forwarded-For": forwardedFor,
      });
    for (let count = 0; count < 3; count++) await requestCode("192.0.2.1").expect(202);

    await requestCode("192.0.2.99, 192.0.2.1").expect(429);
    await requestCode("192.0.2.2").expect(202);
  });
});

describe("with its own certificate", () => {
  let tlsSettings;
  let server;

  beforeAll(async () => {
    const { certPath, keyPath } = createCertificate(deployment.buildDirectory);
    tlsSettings = { TLS_CERT_FILE: certPath, TLS_KEY_FILE: keyPath };
    server = await deployment.startServer(tlsSettings);
  });

  test("HTTPS is served, with HSTS", async () => {
    await createClient({ url: `https://127.0.0.1:${server.port}` }, family.owner.token)
      .get("/children")
      .ca(readFileSync(tlsSettings.TLS_CERT_FILE))
      .expect(200)
      .expect("Strict-Transport-Security", /max-age=/);
  });

  test("plain HTTP gets no response", async () => {
    await expect(createClient(server).get("/care-areas")).rejects.toMatchObject({ code: "ECONNRESET" });
  });

  test("the container's health check passes", async () => {
    const healthCheck = deployment.spawnEntry("healthCheck.js", [], { ...tlsSettings, PORT: server.port });

    expect((await healthCheck.waitForExit()).exitCode).toBe(0);
  });

  test("a key file that holds no key stops the start", async () => {
    await expectStartFailure(
      { ...tlsSettings, TLS_KEY_FILE: tlsSettings.TLS_CERT_FILE },
      "not a matching PEM pair",
    );
  });
});
