ALTER TABLE "goal_entries" DROP CONSTRAINT "goal_entries_goal_fk";
--> statement-breakpoint
ALTER TABLE "goal_entries" ADD COLUMN "allows_help" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "goal_entries" ADD COLUMN "step_count" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "goal_entries" ADD CONSTRAINT "goal_entries_goal_fk" FOREIGN KEY ("goal_id","measure_type","allows_help","step_count") REFERENCES "public"."goals"("id","measure_type","allows_help","step_count") ON DELETE cascade ON UPDATE no action;