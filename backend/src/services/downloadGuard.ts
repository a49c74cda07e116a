import { reloadCaller } from "./accounts/tokenService";
import type { Caller } from "./authorization";
import type { ServiceContext } from "./context";

/**
 * Checks the token and calls `checkAccess` before each of `chunks`. The client controls how long a download
 * takes, so a single check at the start would let a removed member receive what was written after their removal.
 */
export async function* guardDownload<Chunk>(
  context: ServiceContext,
  caller: Caller,
  chunks: AsyncIterable<Chunk>,
  checkAccess: (currentCaller: Caller) => unknown,
): AsyncGenerator<Chunk> {
  for await (const chunk of chunks) {
    await checkAccess(await reloadCaller(context, caller));
    yield chunk;
  }
}
