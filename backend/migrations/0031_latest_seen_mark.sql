DROP INDEX "seen_marks_child_id_index";--> statement-breakpoint
CREATE INDEX "seen_marks_child_id_user_id_seen_through_index" ON "seen_marks" USING btree ("child_id","user_id","seen_through");