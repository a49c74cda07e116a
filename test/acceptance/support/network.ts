import type { Page } from "@playwright/test";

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
