import * as core from "@inchstones/core";
import { endpoints, ERROR_STATUSES, type Endpoint } from "@inchstones/core";
import { z } from "zod";

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Schemas that are documented once, under Records, and referred to by name elsewhere. */
const RECORD_SCHEMAS: Record<string, z.ZodType> = {
  User: core.userSchema,
  CareArea: core.careAreaSchema,
  Child: core.childSchema,
  Membership: core.membershipSchema,
  Member: core.memberSchema,
  Goal: core.goalSchema,
  Session: core.sessionSchema,
  SessionSummary: core.sessionSummarySchema,
  GoalEntry: core.goalEntrySchema,
  Addendum: core.addendumSchema,
  SyncResult: core.syncResultSchema,
  NextSteps: core.nextStepsSchema,
  GoalTrend: core.goalTrendSchema,
  GoalProgress: core.goalProgressSchema,
  Invite: core.inviteSchema,
  Post: core.postSchema,
  Org: core.orgSchema,
  Error: core.errorBodySchema,
};

function convertSchema(schema: z.ZodType, io: "input" | "output"): JsonSchema {
  return z.toJSONSchema(schema, { io, unrepresentable: "any" });
}

const recordNamesByShape = new Map(
  Object.entries(RECORD_SCHEMAS).map(([name, schema]) => [
    JSON.stringify(convertSchema(schema, "output").properties),
    name,
  ]),
);

function listFields({ properties = {}, required = [] }: JsonSchema): [string, JsonSchema][] {
  return Object.entries(properties).map(([name, field]) => [
    required.includes(name) ? name : `${name}?`,
    field as JsonSchema,
  ]);
}

function formatRange(min: number | undefined, max: number | undefined): string {
  return max === undefined || max === Number.MAX_SAFE_INTEGER ? "" : `(${min ?? 0}..${max})`;
}

function formatType(schema: JsonSchema): string {
  if (schema.title) return schema.title;
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives)
    return (
      alternatives.map(formatType).join(" | ") +
      formatRange(schema.minimum, schema.maximum).replace("(", " (")
    );
  if (schema.const !== undefined) return JSON.stringify(schema.const);
  if (schema.enum) return schema.enum.map((value) => JSON.stringify(value)).join(" | ");
  if (schema.type === "array")
    return `[${formatType(schema.items as JsonSchema)}]${formatRange(schema.minItems, schema.maxItems)}`;
  if (schema.type === "object") {
    const fields = listFields(schema).map(([name, field]) => `${name}: ${formatType(field)}`);
    return recordNamesByShape.get(JSON.stringify(schema.properties)) ?? `{ ${fields.join(", ")} }`;
  }
  const typeName = schema.format ?? [schema.type ?? "unknown"].flat().join(" | ");
  return typeName + formatRange(schema.minLength ?? schema.minimum, schema.maxLength ?? schema.maximum);
}

function renderFields(schema: JsonSchema, indent: string): string {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    return alternatives
      .map(
        (alternative, index) =>
          `${indent}- ${index === 0 ? "Either" : "Or"}\n${renderFields(alternative, `${indent}  `)}`,
      )
      .join("\n");
  }
  return listFields(schema)
    .map(([name, field]) =>
      `${indent}- \`${name}: ${formatType(field)}\` ${field.description ?? ""}`.trimEnd(),
    )
    .join("\n");
}

function renderEndpoint({
  method,
  path,
  summary,
  isPublic,
  query,
  body,
  upload,
  response,
  status = 200,
  emptyStatus = 204,
  download,
}: Endpoint): string {
  const parts = [
    query && `- Query\n${renderFields(convertSchema(query, "input"), "  ")}`,
    upload &&
      `- Takes up to ${core.convertToMegabytes(upload.maxBytes)} MB of ${upload.mediaTypes?.map((type) => `\`${type}\``).join(", ") ?? "JSON"}`,
    body && `- Body\n${renderFields(convertSchema(body, "input"), "  ")}`,
    response && `- Answers ${status}\n${renderFields(convertSchema(response, "output"), "  ")}`,
    !response &&
      (download ? `- Answers 200 with a streamed \`${download}\` file` : `- Answers ${emptyStatus}`),
  ];
  return `### \`${method} ${path}\`\n\n${summary}${isPublic ? " Needs no token." : ""}\n\n${parts.filter(Boolean).join("\n")}`;
}

function renderErrorCodes(): string {
  const statuses = [...new Set(Object.values(ERROR_STATUSES))];
  const listCodes = (status: number): string[] =>
    Object.entries(ERROR_STATUSES)
      .filter(([, codeStatus]) => codeStatus === status)
      .map(([code]) => `\`${code}\``);
  return statuses.map((status) => `- ${status}: ${listCodes(status).join(", ")}`).join("\n");
}

const GENERATED_MARKER = "<!-- Everything below is generated from the validators by `npm run docs:api`. -->";

/** Returns `page` with the part after the marker generated anew. */
export function renderApiReference(page: string): string {
  const [introduction = ""] = page.split(GENERATED_MARKER);
  const blocks = [
    introduction.trimEnd(),
    GENERATED_MARKER,
    "## Error codes",
    renderErrorCodes(),
    "## Routes",
    ...Object.values<Endpoint>(endpoints).map(renderEndpoint),
    "## Records",
    `### An item of a sync batch\n\n${renderFields(convertSchema(core.sessionRevisionSchema, "input"), "")}`,
    ...Object.entries(RECORD_SCHEMAS).map(
      ([name, schema]) => `### ${name}\n\n${renderFields(convertSchema(schema, "output"), "")}`,
    ),
  ];
  return `${blocks.join("\n\n")}\n`;
}
