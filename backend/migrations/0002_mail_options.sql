ALTER TABLE "outgoing_mail" ADD COLUMN "replacement_key" text;--> statement-breakpoint
ALTER TABLE "outgoing_mail" ADD COLUMN "invite_id" uuid;--> statement-breakpoint
ALTER TABLE "outgoing_mail" ADD COLUMN "expires_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "outgoing_mail_replacement_key_index" ON "outgoing_mail" USING btree ("replacement_key");