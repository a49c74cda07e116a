import { z } from "zod";
import { DAY_MS } from "../durations";
import { encodeMessage, listTranslations } from "../locales";
import { userSchema } from "./accounts";
import type { Endpoint } from "./endpoint";
import { idField } from "./fields";

/** Days between the deletion of an account or a child and its purge. */
export const PURGE_DELAY_DAYS = 14;

/** Whole days, rounded down. 1 stands for anything under two days. */
export function countDaysUntilPurge(deletedAt: Date, now: Date): number {
  return Math.max(1, Math.floor(PURGE_DELAY_DAYS - (now.getTime() - deletedAt.getTime()) / DAY_MS));
}

const CONFIRMATION_WORDS = listTranslations("labels.deletionWord");
const CONFIRMATION_MESSAGE = encodeMessage("validation.confirmDeletion", {
  word: { key: "labels.deletionWord" },
});

export const accountDeletionSchema = z.object({
  confirmation: z
    .string(CONFIRMATION_MESSAGE)
    .refine((text): boolean => CONFIRMATION_WORDS.includes(text.trim().toUpperCase()), CONFIRMATION_MESSAGE)
    .describe(`The word ${CONFIRMATION_WORDS.join(" or ")}.`),
  keepPosts: z
    .boolean()
    .optional()
    .describe("Leaves the posts in other families' circles, by a former member. By default they are erased."),
});
export type AccountDeletionInput = z.output<typeof accountDeletionSchema>;

const ownedChildSchema = z.object({
  id: idField,
  firstName: z.string(),
  otherMemberCount: z.int().describe("Members who lose access if the child is not transferred."),
  candidates: z
    .array(z.object({ membershipId: idField, displayName: z.string() }))
    .describe("Parents to whom ownership can be transferred."),
});

const soleAdminOrgSchema = z.object({
  id: idField,
  name: z.string(),
  candidates: z
    .array(z.object({ userId: idField, displayName: z.string() }))
    .describe("Members who can be made an admin."),
});

const accountDeletionPreviewSchema = z.object({
  children: z.array(ownedChildSchema).describe("Children that are deleted with the account."),
  orgs: z.array(soleAdminOrgSchema).describe("Organisations that close because they have no other admin."),
  postCount: z.int().describe("The user's posts and replies in circles that others own."),
  pinnedPostCount: z.int(),
});
export type AccountDeletionPreview = z.infer<typeof accountDeletionPreviewSchema>;

export const accountDeletionEndpoints = {
  previewAccountDeletion: {
    method: "GET",
    path: "/account/deletion-preview",
    summary:
      "Lists the children and organisations that would go with the account, and who could take them over.",
    cache: { mode: "notStored" },
    response: accountDeletionPreviewSchema,
  },
  deleteAccount: {
    method: "DELETE",
    path: "/account",
    summary: `Ends the account's tokens and invites, suspends its memberships and hides its children at once. The purge follows ${PURGE_DELAY_DAYS} days later.`,
    body: accountDeletionSchema,
    response: z.object({ user: userSchema }),
  },
} as const satisfies Record<string, Endpoint>;
