CREATE INDEX "goal_entries_voided" ON "goal_entries" USING btree ("goal_id") WHERE voided;--> statement-breakpoint
CREATE INDEX "sessions_voided" ON "sessions" USING btree ("child_id") WHERE voided;