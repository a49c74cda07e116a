import appConfig from "../../app.json";
import { getLanguage } from "../i18n";

/** Built for each request, because the language can change. */
export function buildRequestHeaders(token: string | undefined): Record<string, string> {
  return {
    "Accept-Language": getLanguage(),
    "App-Version": appConfig.expo.version,
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}
