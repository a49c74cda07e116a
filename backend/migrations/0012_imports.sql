CREATE TABLE "imported_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"import_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"goal_id" uuid NOT NULL,
	"measure_type" "measure_type" NOT NULL,
	"author_id" uuid,
	"date" date NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"value" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imported_goals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"import_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"goal_id" uuid NOT NULL,
	"author_id" uuid,
	"entry_count" integer NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"author_id" uuid,
	"skipped_indexes" integer[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "imported_entries" ADD CONSTRAINT "imported_entries_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_entries" ADD CONSTRAINT "imported_entries_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_entries" ADD CONSTRAINT "imported_entries_goal_fk" FOREIGN KEY ("goal_id","measure_type") REFERENCES "public"."goals"("id","measure_type") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_goals" ADD CONSTRAINT "imported_goals_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_goals" ADD CONSTRAINT "imported_goals_goal_id_goals_id_fk" FOREIGN KEY ("goal_id") REFERENCES "public"."goals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_goals" ADD CONSTRAINT "imported_goals_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "imported_entries_progress" ON "imported_entries" USING btree ("goal_id","started_at","id","value","author_id");--> statement-breakpoint
CREATE INDEX "imported_entries_child_id_started_at_id_index" ON "imported_entries" USING btree ("child_id","started_at","id");--> statement-breakpoint
CREATE INDEX "imported_entries_import_id_index" ON "imported_entries" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "imported_entries_author_id_index" ON "imported_entries" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "imported_goals_child_id_created_at_index" ON "imported_goals" USING btree ("child_id","created_at");--> statement-breakpoint
CREATE INDEX "imported_goals_import_id_index" ON "imported_goals" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "imported_goals_goal_id_index" ON "imported_goals" USING btree ("goal_id");--> statement-breakpoint
CREATE INDEX "imported_goals_author_id_index" ON "imported_goals" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "imports_child_id_index" ON "imports" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "imports_author_id_index" ON "imports" USING btree ("author_id");