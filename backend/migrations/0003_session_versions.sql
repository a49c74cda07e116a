CREATE TABLE "session_versions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"version_number" integer NOT NULL,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "former_author_key" uuid;--> statement-breakpoint
ALTER TABLE "session_versions" ADD CONSTRAINT "session_versions_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "session_versions_session_id_version_number_index" ON "session_versions" USING btree ("session_id","version_number");
--> statement-breakpoint
CREATE OR REPLACE FUNCTION copy_session_author() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE goal_entries SET author_id = coalesce(NEW.author_id, NEW.former_author_key) WHERE session_id = NEW.id;
  RETURN NULL;
END $$;
