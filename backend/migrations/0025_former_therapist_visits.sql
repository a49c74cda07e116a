DROP INDEX "posts_author_id_index";--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "former_therapist_key" uuid;--> statement-breakpoint
CREATE INDEX "posts_author_id_child_id_deleted_at_index" ON "posts" USING btree ("author_id","child_id","deleted_at");
--> statement-breakpoint
-- Therapists who were purged earlier: take the key of their sessions, where only one can be meant.
UPDATE "appointments" a SET "former_therapist_key" = (
  SELECT (array_agg(s."former_author_key"))[1] FROM "sessions" s
  WHERE s."child_id" = a."child_id" AND s."org_id" IS NOT DISTINCT FROM a."org_id" AND s."former_author_key" IS NOT NULL
  HAVING count(DISTINCT s."former_author_key") = 1
) WHERE a."therapist_id" IS NULL;
