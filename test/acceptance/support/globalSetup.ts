import { serveBrowserBuild } from "../../support/browserBuild";

/** Builds the app once, unless APP_URL names one that is already served. */
export default async function setUpApp() {
  if (process.env.APP_URL) return undefined;
  const build = await serveBrowserBuild();
  process.env.APP_URL = build.url;
  return build.stop;
}
