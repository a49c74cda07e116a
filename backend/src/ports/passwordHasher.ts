export interface PasswordHasher {
  hashPassword(password: string): Promise<string>;
  /** With a null `passwordHash`, does the same work and resolves to false, so timing reveals nothing. */
  verifyPassword(password: string, passwordHash: string | null): Promise<boolean>;
}
