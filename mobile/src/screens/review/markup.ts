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
