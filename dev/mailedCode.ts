/** A mailed code stands alone on a line, as ABCD-2345. */
export function findMailedCode(mailText: string): string | undefined {
  return /^[0-9A-Z]{4}-[0-9A-Z]{4}$/m.exec(mailText)?.[0];
}
