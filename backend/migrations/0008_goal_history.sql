CREATE TABLE "goal_tombstones" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"area_key" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "children" ADD COLUMN "week_start_day" smallint DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "children" ADD COLUMN "edited_fields" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "stays_at_or_below" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "status_history" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "edited_fields" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "goal_tombstones" ADD CONSTRAINT "goal_tombstones_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "goal_tombstones_child_id_index" ON "goal_tombstones" USING btree ("child_id");
--> statement-breakpoint
UPDATE goals SET stays_at_or_below = true WHERE measure_type = 'count' AND baseline = 0 AND target = 0;
--> statement-breakpoint
UPDATE goals SET status_history = jsonb_build_array(jsonb_build_object(
  'status', 'achieved', 'changedAt', to_char(achieved_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
)) WHERE achieved_at IS NOT NULL;
--> statement-breakpoint
-- The time of archiving was not stored, and the last change is the closest to it.
UPDATE goals SET status_history = status_history || jsonb_build_object(
  'status', 'archived', 'changedAt', to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
) WHERE status = 'archived';
