import type { AppLinkKind } from "@inchstones/core";

export function joinParagraphs(...paragraphs: string[]): string {
  return `${paragraphs.join("\n\n")}\n`;
}

/** The code is in the URL fragment, which browsers do not send, so no proxy or server log holds it. */
export function buildMailLink(publicUrl: string, kind: AppLinkKind, code: string): string {
  return `${publicUrl}/open/${kind}#${code}`;
}
