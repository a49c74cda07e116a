import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { signIn } from "../../../backend/tests/support/accounts";
import { readSuccessBody } from "../../support/api";
import { avoidMidnight, MIDNIGHT_MARGIN_MS } from "../../support/midnight";
import { expectSignedIn } from "./actions";
import { buildSignedInStorage } from "./deviceStorage";
import { startAcceptanceServer, type AcceptanceServer } from "./server";

export { expect };

interface TestFixtures {
  stableDate: void;
  /** Opens the app on a new device, which is signed in as `user` if one is given. */
  openApp(user?: { email: string; password: string }, options?: BrowserContextOptions): Promise<Page>;
}

/** Signs in through the API, which is quicker than the form, and launches the app with the result stored. */
async function launchSignedIn(page: Page, appUrl: string, server: AcceptanceServer, { email, password }) {
  const credentials = await readSuccessBody(signIn(server, email, password));
  const script = await page.addInitScript(
    (items) => void Object.assign(localStorage, items),
    await buildSignedInStorage(credentials),
  );
  await page.goto(appUrl);
  await script.dispose();
  await expectSignedIn(page);
}

export const test = base.extend<TestFixtures, { server: AcceptanceServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern.
    async ({}, provide) => {
      const server = await startAcceptanceServer(process.env.APP_URL!);
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  stableDate: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern.
    async ({}, provide) => {
      await avoidMidnight();
      await provide();
    },
    { auto: true, timeout: 2 * MIDNIGHT_MARGIN_MS },
  ],

  async openApp({ browser, server }, provide) {
    const appUrl = process.env.APP_URL!;
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await provide(async (user, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on("weberror", (event) => problems.push(`Uncaught error: ${event.error().stack}`));
      context.on("request", (request) => {
        const { origin, protocol } = new URL(request.url());
        if (protocol.startsWith("http") && origin !== appUrl && origin !== server.url)
          problems.push(`Third-party request: ${origin}`);
      });
      await context.addInitScript((apiUrl) => (globalThis.inchstonesApiUrl = apiUrl), server.url);

      const page = await context.newPage();
      if (user) await launchSignedIn(page, appUrl, server, user);
      else await page.goto(appUrl);
      return page;
    });

    for (const context of contexts) {
      await context.unrouteAll({ behavior: "ignoreErrors" });
      await context.close();
    }
    server.clock.resetTime();
    expect(problems).toEqual([]);
  },
});
