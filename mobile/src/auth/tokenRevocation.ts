import pLimit from "p-limit";
import { createServerClient } from "../api/client";
import { hasErrorCode } from "../api/requestError";
import type { Device } from "../device/types";

const PENDING_TOKENS_KEY = "tokensToRevoke";
/** Keeps the value within the 2 KB that the secure store takes. An older token expires by itself. */
const MAX_PENDING_TOKENS = 20;

/** Ends the tokens of past sign-ins on the server, however much later it can be reached. */
export interface TokenRevocation {
  addToken(token: string): Promise<void>;
  revokePendingTokens(): Promise<void>;
}

export function createTokenRevocation(
  device: Pick<Device, "apiUrl" | "httpAdapter" | "secrets">,
): TokenRevocation {
  const { apiUrl, httpAdapter, secrets } = device;
  const runExclusive = pLimit(1);

  async function readTokens(): Promise<string[]> {
    return JSON.parse((await secrets.getItem(PENDING_TOKENS_KEY)) ?? "[]");
  }

  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return runExclusive(async () =>
      secrets.setItem(PENDING_TOKENS_KEY, JSON.stringify(update(await readTokens()))),
    );
  }

  async function revokeToken(token: string): Promise<void> {
    try {
      await createServerClient({ apiUrl, httpAdapter, token }).callEndpoint("signOut", {});
    } catch (error) {
      if (!hasErrorCode(error, "unauthenticated")) return;
    }
    await updateTokens((tokens) => tokens.filter((pendingToken) => pendingToken !== token));
  }

  return {
    addToken: (token) => updateTokens((tokens) => [...tokens, token].slice(-MAX_PENDING_TOKENS)),
    async revokePendingTokens() {
      try {
        for (const token of await readTokens()) await revokeToken(token);
      } catch {
        // The keychain is locked. Its tokens stay there for the next call.
      }
    },
  };
}
