export interface AttemptPolicy {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

export interface AttemptLimiter {
  /** Counts one attempt for `key` and resolves to false if that exceeds `policy`. */
  consumeAttempt(policy: AttemptPolicy, key: string): Promise<boolean>;
  /** Decrements the counter for `key`. */
  refundAttempt(policy: AttemptPolicy, key: string): Promise<void>;
  resetAttempts(policy: AttemptPolicy, key: string): Promise<void>;
}
