import { readFileSync } from "node:fs";
import { signUpUnconfirmed } from "../support/api";
import { startSmtpInbox } from "../support/smtpInbox";
import { waitUntil } from "../support/wait";
import { createCertificate } from "./support/certificate";
import { setUpDeployment } from "./support/deployment";

const deployment = setUpDeployment();
let certPath, inbox, smtpUrl;

beforeAll(async () => {
  const certificate = createCertificate(deployment.buildDirectory);
  certPath = certificate.certPath;
  inbox = await startSmtpInbox(0, { cert: readFileSync(certPath), key: readFileSync(certificate.keyPath) });
  smtpUrl = `${inbox.url}?requireTLS=true`;
});
afterEach(() => deployment.killProcesses());
afterAll(() => inbox.stop());

function findMessage(email: string) {
  return inbox.messages.find(({ to }) => to === email);
}

test("mail is delivered over STARTTLS to a relay with a trusted certificate", async () => {
  const server = await deployment.startServer({ SMTP_URL: smtpUrl, NODE_EXTRA_CA_CERTS: certPath });

  const { email } = await signUpUnconfirmed(server);

  expect(await waitUntil(() => findMessage(email))).toMatchObject({ isSecure: true });
});

test("mail is withheld from a relay with an untrusted certificate", async () => {
  const server = await deployment.startServer({ SMTP_URL: smtpUrl });

  const { email } = await signUpUnconfirmed(server);

  await server.waitForOutput(/SMTP ESOCKET/);
  expect(findMessage(email)).toBeUndefined();
});
