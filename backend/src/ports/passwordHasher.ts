export interface PasswordHasher {
  /** `salt` has at least 16 bytes, and is random by default. */
  hashPassword(password: string, salt?: Uint8Array): Promise<string>;
  /** With a null `passwordHash`, does the same work and resolves to false, so timing reveals nothing. */
  verifyPassword(password: string, passwordHash: string | null): Promise<boolean>;
}
