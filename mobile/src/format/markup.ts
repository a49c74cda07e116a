import { getLanguage } from "../i18n";

/** Markup whose interpolated text is already escaped. */
export interface Markup {
  source: string;
}

type MarkupValue = Markup | string | number | undefined | false | MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (value === undefined || value === false) return "";
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (typeof value === "object") return value.source;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, and omits `undefined` and `false`. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: literals.map((literal, index) => literal + serializeValue(values[index])).join("") };
}

/** `title` can become a print job's name or a file name, so it must hold nothing about a child. */
export function renderDocument({
  title,
  stylesheet,
  body,
}: {
  title: string;
  stylesheet: Markup;
  body: Markup;
}): string {
  return markup`<!doctype html>
    <html lang="${getLanguage()}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        <style>${stylesheet}</style>
      </head>
      <body>${body}</body>
    </html>`.source;
}
