ALTER TYPE "public"."access_event_type" ADD VALUE 'downloaded';--> statement-breakpoint
DROP INDEX "access_events_child_id_id_index";--> statement-breakpoint
DROP INDEX "access_events_one_open_per_day";--> statement-breakpoint
CREATE INDEX "access_events_child_id_occurred_at_id_index" ON "access_events" USING btree ("child_id","occurred_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "access_events_one_per_day" ON "access_events" USING btree ("child_id","actor_id","local_date","type") WHERE local_date is not null;