CREATE TYPE "public"."audience" AS ENUM('circle', 'area', 'parents');--> statement-breakpoint
CREATE TYPE "public"."note_kind" AS ENUM('win', 'change', 'incident', 'general');--> statement-breakpoint
CREATE TABLE "about_me" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"ciphertext" "bytea" NOT NULL,
	CONSTRAINT "about_me_childId_unique" UNIQUE("child_id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"author_id" uuid,
	"kind" "note_kind" NOT NULL,
	"audience" "audience" NOT NULL,
	"area_key" text,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "about_me" ADD CONSTRAINT "about_me_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_area_key_care_areas_key_fk" FOREIGN KEY ("area_key") REFERENCES "public"."care_areas"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notes_child_id_occurred_at_id_index" ON "notes" USING btree ("child_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "notes_child_id_kind_occurred_at_id_index" ON "notes" USING btree ("child_id","kind","occurred_at","id");--> statement-breakpoint
CREATE INDEX "notes_child_id_created_at_index" ON "notes" USING btree ("child_id","created_at");--> statement-breakpoint
CREATE INDEX "notes_author_id_index" ON "notes" USING btree ("author_id");