/** Jest's global teardown, which shares its globals with the global setup. */
export default function dropTemplateDatabase() {
  return globalThis.templateDatabase.drop();
}
