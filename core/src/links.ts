export const APP_SCHEME = "inchstones";

/** The targets of mailed links and QR codes. */
export type AppLinkKind = "sign-in" | "invite";

/** A link that opens the app with `code` filled in. */
export function buildAppLink(kind: AppLinkKind, code: string): string {
  return `${APP_SCHEME}://${kind}?code=${code}`;
}

export interface AppLink {
  kind: AppLinkKind;
  code: string;
}

/** Reads a link of the form `<prefix>/<kind>?code=<code>`. Returns null for any other text. */
export function parseAppLink(url: string): AppLink | null {
  const [, kind, code] = /\/(sign-in|invite)\/?\?code=([0-9A-Z]{8})$/.exec(url) ?? [];
  return kind && code ? { kind: kind as AppLinkKind, code } : null;
}
