import { createTransport } from "nodemailer";
import { Client } from "pg";
import { startSmtpInbox } from "../../test/support/smtpInbox";
import { createLogger } from "../src/config/logger";
import { trustProxyField } from "../src/config/settingFields";
import { chooseTlsOptions, createSmtpMailer } from "../src/mail/smtpMailer";
import { isTransportAllowed } from "../src/middleware/httpsOnly";
import { createPool } from "../src/models/pool";

// No test here connects to the remote addresses that it names.

describe("plain HTTP", () => {
  const FORWARDED_HTTPS = { "x-forwarded-proto": "https" };

  test.each([
    // peer, headers, TRUST_PROXY, expected
    ["127.0.0.1", {}, undefined, true],
    ["::1", {}, undefined, true],
    ["::ffff:127.0.0.1", {}, undefined, true],
    ["127.0.0.1", { "x-forwarded-proto": "http" }, undefined, false],
    ["127.0.0.1", { "x-forwarded-for": "192.0.2.7" }, "loopback", false],
    ["192.0.2.7", {}, undefined, false],
    ["192.0.2.7", FORWARDED_HTTPS, undefined, false],
    ["192.0.2.7", FORWARDED_HTTPS, "192.0.2.8", false],
    ["192.0.2.7", FORWARDED_HTTPS, "192.0.2.7", true],
    ["::ffff:192.0.2.7", FORWARDED_HTTPS, "192.0.2.0/24", true],
    ["192.0.2.7", FORWARDED_HTTPS, "1", true],
    ["192.0.2.7", { "x-forwarded-proto": "wss" }, "192.0.2.7", true],
    ["192.0.2.7", { "x-forwarded-proto": "http, https" }, "192.0.2.7", false],
    ["192.0.2.7", {}, "192.0.2.7", false],
    [undefined, {}, undefined, false],
  ])(
    "from %s with headers %j and TRUST_PROXY=%s: allowed is %s",
    (remoteAddress, headers, proxy, expected) => {
      const policy = { isTrustedProxy: trustProxyField.optional().parse(proxy) };

      expect(isTransportAllowed({ socket: { remoteAddress }, headers }, policy)).toBe(expected);
    },
  );

  test("allowPlainHttp accepts any peer", () => {
    const request = { socket: { remoteAddress: "192.0.2.7" }, headers: {} };

    expect(isTransportAllowed(request, { allowPlainHttp: true })).toBe(true);
  });
});

describe("PostgreSQL", () => {
  test.each([
    ["postgres://app@db.example/inchstones", true],
    ["postgres://app@192.0.2.7/inchstones", true],
    ["postgres://app@localhost/inchstones?host=db.example", true],
    ["postgres://app@db.example/inchstones?sslmode=disable", false],
    ["postgres://app@localhost/inchstones", false],
    ["postgres://app@[::1]/inchstones", false],
    ["postgres://app@/inchstones?host=/var/run/postgresql", false],
    ["postgres://app@localhost/inchstones?sslmode=verify-full", true],
  ])("%s: TLS is %s", (databaseUrl, expected) => {
    const pool = createPool(databaseUrl, createLogger({ write: () => {} }));

    expect(Boolean(new Client(pool.options).ssl)).toBe(expected);
  });
});

describe("SMTP without STARTTLS", () => {
  const MESSAGE = { from: "hello@clinic.example", to: "parent@example.com", subject: "Hello", text: "Hello" };
  let inbox;

  beforeAll(async () => {
    inbox = await startSmtpInbox();
  });
  afterAll(() => inbox.stop());

  /** Sends to the loopback inbox with the TLS options that `smtpUrl` would get. */
  function sendWithOptionsOf(smtpUrl: string) {
    return createTransport({ url: inbox.url, ...chooseTlsOptions(smtpUrl) }).sendMail(MESSAGE);
  }

  test("a remote host is refused", async () => {
    await expect(sendWithOptionsOf("smtp://mail.example:587")).rejects.toMatchObject({ code: "ETLS" });
  });

  test("a remote host is used if its URL has ignoreTLS=true", async () => {
    expect((await sendWithOptionsOf("smtp://mail.example?ignoreTLS=true")).accepted).toEqual([MESSAGE.to]);
  });

  test("loopback is used", async () => {
    expect(await createSmtpMailer(inbox.url, MESSAGE.from).sendMail(MESSAGE)).toBe("sent");
  });

  test("loopback is refused if its URL has requireTLS=true", async () => {
    const mailer = createSmtpMailer(`${inbox.url}?requireTLS=true`, MESSAGE.from);

    await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: expect.stringContaining("ETLS") });
  });
});
