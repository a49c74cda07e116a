DROP INDEX "sessions_child_id_author_id_started_at_id_index";--> statement-breakpoint
ALTER TABLE "goal_entries" ADD COLUMN "author_id" uuid;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "has_next_steps" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "goal_entries" ADD CONSTRAINT "goal_entries_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "goal_entries_by_author" ON "goal_entries" USING btree ("author_id","goal_id","started_at","session_id");--> statement-breakpoint
CREATE INDEX "sessions_author_id_child_id_started_at_id_index" ON "sessions" USING btree ("author_id","child_id","started_at","id");