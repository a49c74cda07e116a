DROP INDEX "posts_child_id_sequence_number_index";--> statement-breakpoint
ALTER TABLE "posts" ALTER COLUMN "sequence_number" SET DATA TYPE integer;--> statement-breakpoint
ALTER TABLE "posts" ALTER COLUMN "sequence_number" DROP IDENTITY;--> statement-breakpoint
ALTER TABLE "reminders" ADD COLUMN "next_digest_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reminders" ADD COLUMN "digested_until" timestamp (3) with time zone;--> statement-breakpoint
CREATE UNIQUE INDEX "posts_board_order" ON "posts" USING btree ("child_id","sequence_number");--> statement-breakpoint
CREATE INDEX "posts_pinned" ON "posts" USING btree ("child_id","sequence_number") WHERE pinned;--> statement-breakpoint
CREATE INDEX "posts_child_id_created_at_index" ON "posts" USING btree ("child_id","created_at");--> statement-breakpoint
CREATE INDEX "push_devices_user_id_index" ON "push_devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reminders_next_digest_at_index" ON "reminders" USING btree ("next_digest_at");