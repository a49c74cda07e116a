import type { IncomingMessage } from "node:http";
import { chooseLanguage, type Language } from "@inchstones/core";
import { request as expressRequest } from "express";

/** Reads `Accept-Language`. `request` may be a WebSocket upgrade, which Express has not extended. */
export function getRequestLanguage(request: IncomingMessage): Language {
  const listAcceptedTags: () => string[] = expressRequest.acceptsLanguages;
  return chooseLanguage(listAcceptedTags.call(request));
}
