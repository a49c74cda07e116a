DROP INDEX "notes_child_id_created_at_index";--> statement-breakpoint
ALTER TABLE "notes" ADD COLUMN "shared_at" timestamp (3) with time zone;--> statement-breakpoint
-- Unlike an UPDATE, a rewrite fires no trigger, so no child's revision moves.
ALTER TABLE "notes" ALTER COLUMN "shared_at" TYPE timestamp (3) with time zone USING "created_at";--> statement-breakpoint
ALTER TABLE "notes" ALTER COLUMN "shared_at" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "notes_child_id_shared_at_index" ON "notes" USING btree ("child_id","shared_at");
