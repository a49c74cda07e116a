CREATE INDEX "access_events_actor_id_index" ON "access_events" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "access_events_subject_id_index" ON "access_events" USING btree ("subject_id") WHERE subject_id is not null;--> statement-breakpoint
CREATE INDEX "invites_invited_by_index" ON "invites" USING btree ("invited_by");