import { DEFAULT_LANGUAGE, getTranslator, type Language } from "@inchstones/core";
import { UNREADABLE_TEXT } from "../models/placeholderContent";
import { FORMER_MEMBER_NAME } from "../models/sessionRows";

/** Fields that are copied from a record without its `unreadable` flag. */
const UNFLAGGED_FIELD = /(name|email|excerpt)$/i;

/**
 * Serializes a response with the models' placeholders in `language`. Models batch the reads of several requests,
 * so they write placeholders in the default language. A note that only equals a placeholder is left as typed.
 */
export function stringifyInLanguage(response: unknown, language: Language): string {
  if (language === DEFAULT_LANGUAGE) return JSON.stringify(response);
  const t = getTranslator(language);
  return JSON.stringify(response, function (this: Record<string, unknown>, field, value: unknown) {
    if (value === UNREADABLE_TEXT && (this.unreadable || UNFLAGGED_FIELD.test(field)))
      return t("labels.unreadable");
    if (value === FORMER_MEMBER_NAME && field === "authorName" && !this.authorId)
      return t("labels.formerMember");
    return value;
  });
}

export function translatePlaceholders<Response>(response: Response, language: Language): Response {
  return language === DEFAULT_LANGUAGE ? response : JSON.parse(stringifyInLanguage(response, language));
}
