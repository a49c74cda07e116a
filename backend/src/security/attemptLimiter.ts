import { RateLimiterRes, type IRateLimiterOptions, type RateLimiterAbstract } from "rate-limiter-flexible";
import type { AttemptLimiter, AttemptPolicy } from "../ports/attemptLimiter";

/** `createLimiter` chooses where the counters are stored. `scale` multiplies every limit. */
export function createAttemptLimiter(
  createLimiter: (options: IRateLimiterOptions) => RateLimiterAbstract,
  scale: number,
): AttemptLimiter {
  const limitersByName = new Map<string, RateLimiterAbstract>();

  function getLimiter({ name, maxAttempts, windowSeconds }: AttemptPolicy): RateLimiterAbstract {
    const limiter =
      limitersByName.get(name) ??
      createLimiter({ keyPrefix: name, points: Math.ceil(maxAttempts * scale), duration: windowSeconds });
    limitersByName.set(name, limiter);
    return limiter;
  }

  return {
    async consumeAttempt(policy, key) {
      try {
        await getLimiter(policy).consume(key);
        return true;
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) return false;
        throw rejection;
      }
    },

    async refundAttempt(policy, key) {
      await getLimiter(policy).reward(key);
    },

    async resetAttempts(policy, key) {
      await getLimiter(policy).delete(key);
    },
  };
}
