import { createHash } from "node:crypto";
import type { AppLinkKind } from "@inchstones/core";
import { Router } from "express";
import { contentSecurityPolicy } from "helmet";

const HEADINGS: Record<AppLinkKind, string> = {
  "sign-in": "Sign in to Inchstones",
  invite: "Your invite to Inchstones",
};

const SCRIPT = `
const code = location.hash.replace(/[^0-9A-Z]/g, "").slice(0, 8);
document.querySelector("a").href += code;
document.querySelector("code").textContent = code.slice(0, 4) + "-" + code.slice(4);`;

const STYLE = `
:root { color-scheme: light dark; font: 18px/1.5 system-ui, sans-serif; }
main { max-width: 22rem; margin: 15vh auto; padding: 0 1rem; text-align: center; }
h1 { font-size: 1.5rem; }
a { display: block; padding: 0.75rem; border-radius: 12px; background: #4f46e5; color: #fff; font-weight: 600; text-decoration: none; }
code { font-size: 1.6rem; letter-spacing: 0.1em; }`;

function renderPage(heading: string, appLink: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${heading}</title>
<style>${STYLE}</style>
<main>
  <h1>${heading}</h1>
  <a href="${appLink}">Open the app</a>
  <p>If the app doesn't open, start it yourself and type this code:</p>
  <code></code>
</main>
<script>${SCRIPT}</script>
</html>`;
}

/** The static pages behind mailed links. The code never reaches the server, so a link scanner cannot consume it. */
export function createAppLinkRoutes(appLinkPrefix: string): Router {
  const scriptHash = createHash("sha256").update(SCRIPT).digest("base64");
  const policy = contentSecurityPolicy({
    directives: { scriptSrc: [`'sha256-${scriptHash}'`], upgradeInsecureRequests: null },
  });
  const router = Router();
  for (const [kind, heading] of Object.entries(HEADINGS)) {
    router.get(`/open/${kind}`, policy, (_request, response) => {
      response.type("html").send(renderPage(heading, `${appLinkPrefix}${kind}?code=`));
    });
  }
  return router;
}
