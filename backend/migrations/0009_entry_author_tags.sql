DROP INDEX "goal_entries_progress";--> statement-breakpoint
ALTER TABLE "goal_entries" ADD COLUMN "author_tag" text GENERATED ALWAYS AS (coalesce(left(author_id::text, 8), '00000000')) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "goal_entries_progress" ON "goal_entries" USING btree ("goal_id","started_at","session_id","value","voided","session_voided","packed_entry","author_tag");