CREATE TYPE "public"."visit_mark" AS ENUM('planned', 'cancelled-by-family', 'cancelled-by-provider', 'no-show');--> statement-breakpoint
CREATE TABLE "allowances" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"author_id" uuid,
	"org_id" uuid,
	"is_org_owned" boolean NOT NULL,
	"therapist_ids" uuid[] NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL,
	"minutes" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"therapist_id" uuid,
	"org_id" uuid,
	"author_id" uuid,
	"date" date NOT NULL,
	"time" text NOT NULL,
	"duration_min" smallint NOT NULL,
	"location_type" "location_type" NOT NULL,
	"repeat_weeks" smallint,
	"last_date" date,
	"past_patterns" jsonb NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	"active_through" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "timetable_shares" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "visit_overrides" (
	"id" uuid PRIMARY KEY NOT NULL,
	"appointment_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"therapist_id" uuid,
	"org_id" uuid,
	"date" date NOT NULL,
	"status" "visit_mark" NOT NULL,
	"moved_date" date,
	"moved_time" text,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "retained_deliveries" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "allowances" ADD CONSTRAINT "allowances_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allowances" ADD CONSTRAINT "allowances_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allowances" ADD CONSTRAINT "allowances_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_therapist_id_users_id_fk" FOREIGN KEY ("therapist_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timetable_shares" ADD CONSTRAINT "timetable_shares_id_memberships_id_fk" FOREIGN KEY ("id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timetable_shares" ADD CONSTRAINT "timetable_shares_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timetable_shares" ADD CONSTRAINT "timetable_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_overrides" ADD CONSTRAINT "visit_overrides_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_overrides" ADD CONSTRAINT "visit_overrides_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_overrides" ADD CONSTRAINT "visit_overrides_therapist_id_users_id_fk" FOREIGN KEY ("therapist_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_overrides" ADD CONSTRAINT "visit_overrides_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "allowances_child_id_created_at_id_index" ON "allowances" USING btree ("child_id","created_at","id");--> statement-breakpoint
CREATE INDEX "allowances_org_id_to_date_index" ON "allowances" USING btree ("org_id","to_date");--> statement-breakpoint
CREATE INDEX "allowances_author_id_index" ON "allowances" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "allowances_therapist_ids_index" ON "allowances" USING gin ("therapist_ids");--> statement-breakpoint
CREATE INDEX "appointments_child_id_active_through_id_index" ON "appointments" USING btree ("child_id","active_through","id");--> statement-breakpoint
CREATE INDEX "appointments_org_id_active_through_index" ON "appointments" USING btree ("org_id","active_through");--> statement-breakpoint
CREATE INDEX "appointments_therapist_id_index" ON "appointments" USING btree ("therapist_id");--> statement-breakpoint
CREATE INDEX "appointments_author_id_index" ON "appointments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "timetable_shares_child_id_index" ON "timetable_shares" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "timetable_shares_user_id_index" ON "timetable_shares" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "visit_overrides_appointment_id_date_index" ON "visit_overrides" USING btree ("appointment_id","date");--> statement-breakpoint
CREATE INDEX "visit_overrides_child_id_date_id_index" ON "visit_overrides" USING btree ("child_id","date","id");--> statement-breakpoint
CREATE INDEX "visit_overrides_child_id_moved_date_index" ON "visit_overrides" USING btree ("child_id","moved_date");--> statement-breakpoint
CREATE INDEX "visit_overrides_org_id_date_index" ON "visit_overrides" USING btree ("org_id","date");--> statement-breakpoint
CREATE INDEX "visit_overrides_org_id_moved_date_index" ON "visit_overrides" USING btree ("org_id","moved_date");--> statement-breakpoint
CREATE INDEX "visit_overrides_therapist_id_index" ON "visit_overrides" USING btree ("therapist_id");