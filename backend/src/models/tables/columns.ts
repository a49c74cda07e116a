import { DEFAULT_LANGUAGE, getTranslator } from "@inchstones/core";
import { customType } from "drizzle-orm/pg-core";

export const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** Millisecond precision, so that a JavaScript Date round-trips exactly. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;

/** A row of `Table` with its `ciphertext` column replaced by the decrypted `Content` fields. */
export type DecryptedRow<Table extends { $inferSelect: object }, Content> = Omit<
  Table["$inferSelect"],
  "ciphertext"
> &
  Content & {
    /** Set if the ciphertext is damaged. `Content` is then a placeholder. */
    unreadable?: true;
  };

/** The text of a declaration's `placeholder`. */
export const UNREADABLE_TEXT = getTranslator(DEFAULT_LANGUAGE)("labels.unreadable");

/** The declaration of a table that no member reads or exports as part of a child's record. */
export const NOT_IN_CHILD_RECORD: { scope: []; export: "omitted"; onAuthorPurge: "foreignKeys" } = {
  scope: [],
  export: "omitted",
  onAuthorPurge: "foreignKeys",
};
