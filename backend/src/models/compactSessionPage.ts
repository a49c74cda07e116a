import type { EntrySummary, LocationType, StepResult, Trials } from "@inchstones/core";
import { sql, type SQL } from "drizzle-orm";
import { mapValues } from "es-toolkit";
import { LRUCache } from "lru-cache";
import type { BoundedPage } from "./boundedPage";
import type { Database } from "./database";
import { runPreparedQuery } from "./preparedQuery";
import type { RecordCipher } from "./recordCipher";
import { createAuthorNameReader, formatInstantSql, type StoredSession } from "./sessionRows";
import { sessions, type SessionContent } from "./tables/sessions";

/** In UTF-16 code units. A row shows two lines, which hold fewer. */
const MAX_PREVIEW_LENGTH = 160;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;
const MAX_CACHED_PREVIEWS = 20_000;

type Preview = Pick<StoredSession, "whatHappened" | "unreadable">;

/** The part of a StoredSession that a row of the list needs, with only the start of `whatHappened`. */
export interface StoredCompactSession
  extends
    Preview,
    Pick<
      StoredSession,
      "id" | "authorId" | "authorName" | "startedAt" | "durationMin" | "locationType" | "voided"
    > {
  entries: Pick<EntrySummary, "goalId" | "value" | "trials" | "voided" | "stepResults">[];
}

type SessionTuple = [
  authenticationTag: string,
  ciphertextHex: string | null,
  id: string,
  authorId: string | null,
  startedAt: string,
  durationMin: number,
  locationType: LocationType,
  voided: boolean,
  entries: [
    goalId: string,
    value: number,
    trials: Trials | null,
    voided: boolean,
    stepResults: StepResult[] | null,
  ][],
];

interface PageRow {
  tuples: SessionTuple[];
  authorCiphertextsHex: Record<string, string>;
  hasMore: boolean;
}

/**
 * Decryption is the largest cost of a page. The key is the ciphertext's authentication tag, which every edit
 * replaces, so no value can be stale.
 */
const previewsByTag = new LRUCache<string, Preview>({ max: MAX_CACHED_PREVIEWS });

export function buildPreviewText(text: string): string {
  if (text.length <= MAX_PREVIEW_LENGTH) return text;
  // Unlike concatenation, `join` copies the slice, so the cache does not keep the whole text in memory.
  return [text.slice(0, MAX_PREVIEW_LENGTH).replace(TRAILING_HIGH_SURROGATE, ""), "..."].join("");
}

function decryptPreview(cipher: RecordCipher, [tag, ciphertextHex, id]: SessionTuple): Preview {
  const ciphertext = Buffer.from(ciphertextHex ?? "", "hex");
  const { whatHappened, unreadable } = cipher.decryptContent<SessionContent>(sessions, { id, ciphertext });
  const preview = { whatHappened: buildPreviewText(whatHappened), unreadable };
  if (!unreadable) previewsByTag.set(tag, preview);
  return preview;
}

// One JSON value, which pg parses faster than rows and columns.
async function queryPage(database: Database, pageSql: SQL, ciphertextSql: SQL): Promise<PageRow> {
  const [row] = await runPreparedQuery<PageRow>(
    database,
    sql`with s as ${pageSql}
    select coalesce(json_agg(json_build_array(
        encode(substr(ciphertext, length(ciphertext) - 15), 'base64'), ${ciphertextSql}, id, author_id,
        ${sql.raw(formatInstantSql("started_at"))}, duration_min, location_type, voided,
        array(
          select json_build_array(goal_id, value, trials, voided, step_results) from goal_entries
          where session_id = s.id order by position)
      ) order by row_number), '[]') as tuples,
      (select coalesce(json_object_agg(id, encode(ciphertext, 'hex')), '{}') from users
        where id = any(array(select distinct author_id from s))) as "authorCiphertextsHex",
      coalesce(bool_and("hasNext"), false) as "hasMore"
    from s`,
  );
  return row!;
}

function readPage(
  cipher: RecordCipher,
  { tuples, authorCiphertextsHex, hasMore }: PageRow,
  previews: Preview[],
): BoundedPage<StoredCompactSession> {
  const readAuthorName = createAuthorNameReader(cipher);
  const authorCiphertexts = mapValues(authorCiphertextsHex, (hex) => Buffer.from(hex, "hex"));
  const items = tuples.map(
    ([, , id, authorId, startedAt, durationMin, locationType, voided, entries], index) => ({
      id,
      authorId,
      authorName: readAuthorName({ authorId, authorCiphertext: authorCiphertexts[authorId ?? ""] ?? null }),
      startedAt,
      durationMin,
      locationType,
      voided,
      whatHappened: previews[index]!.whatHappened,
      unreadable: previews[index]!.unreadable,
      entries: entries.map(([goalId, value, trials, voided, stepResults]) => ({
        goalId,
        value,
        trials,
        voided,
        stepResults: stepResults ?? undefined,
      })),
    }),
  );
  return { items, hasMore };
}

/** `pageSql` is a bounded page of sessions. */
export async function loadCompactPage(
  database: Database,
  pageSql: SQL,
): Promise<BoundedPage<StoredCompactSession>> {
  const { cipher } = database;
  const page = await queryPage(database, pageSql, sql`null`);
  const cachedPreviews = page.tuples.map(([tag]) => previewsByTag.get(tag));
  if (cachedPreviews.every((preview) => preview !== undefined)) return readPage(cipher, page, cachedPreviews);

  // The whole page is read again, because a session's entries decide who may see that version of its text.
  const fullPage = await queryPage(database, pageSql, sql`encode(ciphertext, 'hex')`);
  const previews = fullPage.tuples.map(
    (tuple) => previewsByTag.get(tuple[0]) ?? decryptPreview(cipher, tuple),
  );
  return readPage(cipher, fullPage, previews);
}
