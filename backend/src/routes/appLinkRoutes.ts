import { createHash } from "node:crypto";
import { getTranslator, type AppLinkKind, type Language } from "@inchstones/core";
import { Router } from "express";
import { contentSecurityPolicy } from "helmet";
import { getRequestLanguage } from "../middleware/requestLanguage";

const LINK_KINDS: AppLinkKind[] = ["sign-in", "invite"];

const SCRIPT = `
const code = location.hash.replace(/[^0-9A-Z]/g, "").slice(0, 8);
document.querySelector("a").href += code;
document.querySelector("code").textContent = code.slice(0, 4) + "-" + code.slice(4);`;

const STYLE = `
:root { color-scheme: light dark; font: 18px/1.5 system-ui, sans-serif; background: #faf7f5; color: #2a2324; }
main { max-width: 22rem; margin: 15vh auto; padding: 0 1rem; text-align: center; }
h1 { font-size: 1.5rem; }
a { display: block; padding: 0.75rem; border-radius: 12px; background: #7a3e48; color: #fff; font-weight: 600; text-decoration: none; }
code { font-size: 1.6rem; letter-spacing: 0.1em; }
@media (prefers-color-scheme: dark) {
  :root { background: #17120f; color: #f6eeea; }
  a { background: #e5a3ac; color: #2a1519; }
}`;

function renderPage(kind: AppLinkKind, appLink: string, language: Language): string {
  const t = getTranslator(language);
  const heading = t(`mail.linkPage.heading.${kind}`);
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${heading}</title>
<style>${STYLE}</style>
<main>
  <h1>${heading}</h1>
  <a href="${appLink}">${t("mail.linkPage.openApp")}</a>
  <p>${t("mail.linkPage.fallback")}</p>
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
  for (const kind of LINK_KINDS) {
    router.get(`/open/${kind}`, policy, (request, response) => {
      response
        .type("html")
        .send(renderPage(kind, `${appLinkPrefix}${kind}?code=`, getRequestLanguage(request)));
    });
  }
  return router;
}
