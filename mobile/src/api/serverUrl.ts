export function requireHttpsUrl(url: string | undefined): string {
  if (!url?.startsWith("https://"))
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, but is "${url ?? ""}"`);
  return url.replace(/\/+$/, "");
}
