import type { Page } from "@playwright/test";

/** Makes the app's files load even while the browser is offline, as those of an installed app do. */
export async function serveAppFilesOffline(page: Page) {
  const context = page.context();
  await context.route(`${process.env.APP_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch({ timeout: 0 }) }),
  );
  // Chromium treats a routed page as public, and asks before it may call the loopback test server.
  await context.grantPermissions(["local-network-access"]);
}

/** The next POST to `url` reaches the server, but the app receives a network error. */
export async function dropNextPostResponse(page: Page, url: string) {
  let isDropped = false;
  await page.route(url, async (route) => {
    if (isDropped || route.request().method() !== "POST") return route.fallback();
    isDropped = true;
    await route.fetch();
    await route.abort();
  });
}
