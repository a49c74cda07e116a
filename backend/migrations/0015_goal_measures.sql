CREATE TYPE "public"."count_basis" AS ENUM('session', 'hour', 'day', 'total');--> statement-breakpoint
ALTER TYPE "public"."measure_type" ADD VALUE 'duration';--> statement-breakpoint
ALTER TYPE "public"."measure_type" ADD VALUE 'steps';--> statement-breakpoint
ALTER TYPE "public"."measure_type" ADD VALUE 'attainment';--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "allows_help" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "step_count" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "count_basis" "count_basis" DEFAULT 'session' NOT NULL;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "success_rule" json;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "previous_goal_id" uuid;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "achieved_by" uuid;--> statement-breakpoint
ALTER TABLE "goal_entries" ADD COLUMN "step_results" jsonb;--> statement-breakpoint
ALTER TABLE "goal_entries" ADD COLUMN "observed_minutes" smallint;--> statement-breakpoint
ALTER TABLE "goal_entries" ADD COLUMN "sample_size" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_previous_goal_id_goals_id_fk" FOREIGN KEY ("previous_goal_id") REFERENCES "public"."goals"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_achieved_by_users_id_fk" FOREIGN KEY ("achieved_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "goals_previous_goal_id_index" ON "goals" USING btree ("previous_goal_id");--> statement-breakpoint
CREATE INDEX "sessions_child_id_created_at_index" ON "sessions" USING btree ("child_id","created_at");
--> statement-breakpoint
UPDATE "goal_entries" SET "sample_size" = CASE WHEN "measure_type" = 'count'
  THEN (SELECT "duration_min" FROM "sessions" WHERE "sessions"."id" = "session_id")
  ELSE ("trials"->>'independent')::int + ("trials"->>'prompted')::int + ("trials"->>'missed')::int END
WHERE "measure_type" = 'count' OR jsonb_typeof("trials") = 'object';
