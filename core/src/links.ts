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

// Case-insensitive, because a code field on Android converts pasted text to upper case.
const LINK_PATTERN = /\/(sign-in|invite)\/?(?:\?code=|#)([0-9A-Z]{8})(?![0-9A-Z])/i;

/** Finds an app link (`…/<kind>?code=<code>`) or a mailed link (`…/<kind>#<code>`) in `text`. */
export function parseAppLink(text: string): AppLink | null {
  const [, kind, code] = LINK_PATTERN.exec(text) ?? [];
  return kind && code ? { kind: kind.toLowerCase() as AppLinkKind, code: code.toUpperCase() } : null;
}
