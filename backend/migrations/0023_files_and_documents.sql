CREATE TYPE "public"."holder_type" AS ENUM('child', 'post', 'note', 'practice', 'session', 'document');--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"author_id" uuid,
	"audience" "audience" NOT NULL,
	"area_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_chunks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"file_id" uuid NOT NULL,
	"is_thumbnail" boolean NOT NULL,
	"position" integer NOT NULL,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"author_id" uuid,
	"holder_type" "holder_type",
	"post_id" uuid,
	"note_id" uuid,
	"practice_id" uuid,
	"session_id" uuid,
	"document_id" uuid,
	"position" integer NOT NULL,
	"media_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"chunk_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_area_key_care_areas_key_fk" FOREIGN KEY ("area_key") REFERENCES "public"."care_areas"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_chunks" ADD CONSTRAINT "file_chunks_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "documents_child_id_created_at_id_index" ON "documents" USING btree ("child_id","created_at","id");--> statement-breakpoint
CREATE INDEX "documents_author_id_index" ON "documents" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "file_chunks_file_id_is_thumbnail_position_index" ON "file_chunks" USING btree ("file_id","is_thumbnail","position");--> statement-breakpoint
CREATE INDEX "files_child_id_holder_type_index" ON "files" USING btree ("child_id","holder_type");--> statement-breakpoint
CREATE INDEX "files_holder_type_created_at_index" ON "files" USING btree ("holder_type","created_at");--> statement-breakpoint
CREATE INDEX "files_deleted_at_index" ON "files" USING btree ("deleted_at");--> statement-breakpoint
CREATE INDEX "files_author_id_index" ON "files" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "files_post_id_index" ON "files" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "files_note_id_index" ON "files" USING btree ("note_id");--> statement-breakpoint
CREATE INDEX "files_practice_id_index" ON "files" USING btree ("practice_id");--> statement-breakpoint
CREATE INDEX "files_session_id_index" ON "files" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "files_document_id_index" ON "files" USING btree ("document_id");