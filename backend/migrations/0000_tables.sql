CREATE TYPE "public"."access_event_type" AS ENUM('opened', 'exported', 'member-joined', 'member-changed', 'member-removed', 'member-left', 'owner-changed', 'org-linked', 'org-unlinked', 'therapist-assigned', 'therapist-unassigned', 'reassignment-allowed');--> statement-breakpoint
CREATE TYPE "public"."email_code_purpose" AS ENUM('sign-in', 'confirm');--> statement-breakpoint
CREATE TYPE "public"."sign_in_method" AS ENUM('password', 'email-link');--> statement-breakpoint
CREATE TYPE "public"."goal_status" AS ENUM('active', 'achieved', 'archived');--> statement-breakpoint
CREATE TYPE "public"."measure_type" AS ENUM('rating', 'percent', 'count');--> statement-breakpoint
CREATE TYPE "public"."invite_role" AS ENUM('parent', 'caregiver', 'therapist', 'admin');--> statement-breakpoint
CREATE TYPE "public"."invite_status" AS ENUM('pending', 'accepted', 'declined', 'expired', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."member_access" AS ENUM('full', 'contributor', 'viewer');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('owner', 'parent', 'caregiver', 'therapist');--> statement-breakpoint
CREATE TYPE "public"."member_status" AS ENUM('active', 'removed');--> statement-breakpoint
CREATE TYPE "public"."membership_source" AS ENUM('direct', 'org');--> statement-breakpoint
CREATE TYPE "public"."org_link_status" AS ENUM('active', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."org_role" AS ENUM('admin', 'therapist');--> statement-breakpoint
CREATE TYPE "public"."reminder_type" AS ENUM('sessionLog', 'boardDigest');--> statement-breakpoint
CREATE TYPE "public"."location_type" AS ENUM('clinic', 'home', 'school', 'online');--> statement-breakpoint
CREATE TABLE "access_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "access_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"child_id" uuid NOT NULL,
	"type" "access_event_type" NOT NULL,
	"actor_id" uuid,
	"subject_id" uuid,
	"org_id" uuid,
	"details" jsonb,
	"local_date" date,
	"occurred_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"method" "sign_in_method" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email_hash" "bytea" NOT NULL,
	"purpose" "email_code_purpose" NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"failed_attempts" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "email_codes_email_hash_purpose_pk" PRIMARY KEY("email_hash","purpose")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email_hash" "bytea" NOT NULL,
	"password_hash" text,
	"email_confirmed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"ciphertext" "bytea" NOT NULL,
	CONSTRAINT "users_email_hash_unique" UNIQUE("email_hash")
);
--> statement-breakpoint
CREATE TABLE "attempt_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "care_area_version" (
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "care_areas" (
	"key" text PRIMARY KEY NOT NULL,
	"plain_name" text NOT NULL,
	"clinical_term" text NOT NULL,
	"sort_order" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "children" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"area_key" text NOT NULL,
	"measure_type" "measure_type" NOT NULL,
	"baseline" double precision NOT NULL,
	"target" double precision NOT NULL,
	"target_date" date,
	"status" "goal_status" NOT NULL,
	"achieved_at" timestamp (3) with time zone,
	"history" jsonb NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"ciphertext" "bytea" NOT NULL,
	CONSTRAINT "goals_id_measure_type_unique" UNIQUE("id","measure_type")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid,
	"org_id" uuid,
	"code_hash" "bytea" NOT NULL,
	"email_hash" "bytea",
	"role" "invite_role" NOT NULL,
	"access" "member_access",
	"area_scope" text[] NOT NULL,
	"status" "invite_status" NOT NULL,
	"invited_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"ciphertext" "bytea" NOT NULL,
	CONSTRAINT "invites_code_hash_unique" UNIQUE("code_hash"),
	CONSTRAINT "invites_one_target" CHECK ((child_id is null) <> (org_id is null))
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	"access" "member_access" NOT NULL,
	"area_scope" text[] NOT NULL,
	"status" "member_status" NOT NULL,
	"source" "membership_source" NOT NULL,
	"owner_access" "member_access",
	"owner_area_scope" text[],
	"removed_by_owner" boolean NOT NULL,
	"added_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_owner_unrestricted" CHECK (role <> 'owner' or (access = 'full' and area_scope = '{}' and status = 'active'))
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"org_id" uuid NOT NULL,
	"therapist_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"active" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "assignments_org_id_therapist_id_child_id_pk" PRIMARY KEY("org_id","therapist_id","child_id")
);
--> statement-breakpoint
CREATE TABLE "org_child_links" (
	"org_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"area_scope" text[] NOT NULL,
	"status" "org_link_status" NOT NULL,
	"linked_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "org_child_links_org_id_child_id_pk" PRIMARY KEY("org_id","child_id")
);
--> statement-breakpoint
CREATE TABLE "org_members" (
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "org_role" NOT NULL,
	"status" "member_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "org_members_org_id_user_id_pk" PRIMARY KEY("org_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "orgs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"time_zone" text NOT NULL,
	"link_code_hash" "bytea" NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"ciphertext" "bytea" NOT NULL,
	CONSTRAINT "orgs_link_code_hash_unique" UNIQUE("link_code_hash")
);
--> statement-breakpoint
CREATE TABLE "outgoing_mail" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"sequence_number" integer NOT NULL,
	"author_id" uuid,
	"parent_id" uuid,
	"pinned" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "digest_deliveries" (
	"user_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "digest_deliveries_user_id_local_date_pk" PRIMARY KEY("user_id","local_date")
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"device_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"user_id" uuid NOT NULL,
	"type" "reminder_type" NOT NULL,
	"enabled" boolean NOT NULL,
	"weekdays" smallint[] NOT NULL,
	"time" text NOT NULL,
	"time_zone" text NOT NULL,
	"next_digest_at" timestamp (3) with time zone,
	"digested_until" timestamp (3) with time zone,
	CONSTRAINT "reminders_user_id_type_pk" PRIMARY KEY("user_id","type")
);
--> statement-breakpoint
CREATE TABLE "retained_deliveries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"therapist_id" uuid,
	"started_at" timestamp (3) with time zone NOT NULL,
	"duration_min" smallint NOT NULL,
	"location_type" "location_type" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "addenda" (
	"id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"author_id" uuid,
	"void_entry_ids" uuid[] NOT NULL,
	"void_session" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "goal_entries" (
	"id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"goal_id" uuid NOT NULL,
	"measure_type" "measure_type" NOT NULL,
	"value" double precision NOT NULL,
	"position" smallint NOT NULL,
	"voided" boolean NOT NULL,
	"trials" jsonb,
	"author_id" uuid,
	"started_at" timestamp (3) with time zone NOT NULL,
	"location_type" "location_type" NOT NULL,
	"session_voided" boolean NOT NULL,
	"packed_entry" text GENERATED ALWAYS AS (encode(timestamptz_send(started_at) || float8send(value) || case location_type when 'clinic' then '\x00'::bytea when 'home' then '\x01'::bytea when 'school' then '\x02'::bytea when 'online' then '\x03'::bytea end || uuid_send(session_id), 'base64')) STORED NOT NULL,
	CONSTRAINT "goal_entries_session_id_goal_id_pk" PRIMARY KEY("session_id","goal_id")
);
--> statement-breakpoint
CREATE TABLE "session_tombstones" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"author_id" uuid,
	"deleted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"author_id" uuid,
	"org_id" uuid,
	"started_at" timestamp (3) with time zone NOT NULL,
	"duration_min" smallint NOT NULL,
	"location_type" "location_type" NOT NULL,
	"rating" smallint NOT NULL,
	"voided" boolean NOT NULL,
	"has_next_steps" boolean DEFAULT false NOT NULL,
	"revision_hashes" text[] NOT NULL,
	"locked_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "children" ADD CONSTRAINT "children_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_area_key_care_areas_key_fk" FOREIGN KEY ("area_key") REFERENCES "public"."care_areas"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_added_by_users_id_fk" FOREIGN KEY ("added_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_therapist_id_users_id_fk" FOREIGN KEY ("therapist_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_child_links" ADD CONSTRAINT "org_child_links_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_child_links" ADD CONSTRAINT "org_child_links_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_child_links" ADD CONSTRAINT "org_child_links_linked_by_users_id_fk" FOREIGN KEY ("linked_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_members" ADD CONSTRAINT "org_members_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_members" ADD CONSTRAINT "org_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orgs" ADD CONSTRAINT "orgs_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_parent_id_posts_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digest_deliveries" ADD CONSTRAINT "digest_deliveries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retained_deliveries" ADD CONSTRAINT "retained_deliveries_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retained_deliveries" ADD CONSTRAINT "retained_deliveries_therapist_id_users_id_fk" FOREIGN KEY ("therapist_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addenda" ADD CONSTRAINT "addenda_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addenda" ADD CONSTRAINT "addenda_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goal_entries" ADD CONSTRAINT "goal_entries_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goal_entries" ADD CONSTRAINT "goal_entries_goal_fk" FOREIGN KEY ("goal_id","measure_type") REFERENCES "public"."goals"("id","measure_type") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_tombstones" ADD CONSTRAINT "session_tombstones_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_tombstones" ADD CONSTRAINT "session_tombstones_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_events_child_id_id_index" ON "access_events" USING btree ("child_id","id");--> statement-breakpoint
CREATE INDEX "access_events_actor_id_index" ON "access_events" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "access_events_subject_id_index" ON "access_events" USING btree ("subject_id") WHERE subject_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "access_events_one_open_per_day" ON "access_events" USING btree ("child_id","actor_id","local_date") WHERE type = 'opened';--> statement-breakpoint
CREATE INDEX "auth_tokens_user_id_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "children_owner_id_index" ON "children" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "goals_child_id_index" ON "goals" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "invites_child_id_index" ON "invites" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "invites_org_id_index" ON "invites" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "invites_email_hash_index" ON "invites" USING btree ("email_hash");--> statement-breakpoint
CREATE INDEX "invites_invited_by_index" ON "invites" USING btree ("invited_by");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_child_id_user_id_index" ON "memberships" USING btree ("child_id","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_owner" ON "memberships" USING btree ("child_id") WHERE role = 'owner';--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "assignments_child_id_therapist_id_index" ON "assignments" USING btree ("child_id","therapist_id");--> statement-breakpoint
CREATE INDEX "org_child_links_child_id_index" ON "org_child_links" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "org_members_user_id_index" ON "org_members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "posts_board_order" ON "posts" USING btree ("child_id","sequence_number");--> statement-breakpoint
CREATE INDEX "posts_pinned" ON "posts" USING btree ("child_id","sequence_number") WHERE pinned;--> statement-breakpoint
CREATE INDEX "posts_child_id_created_at_index" ON "posts" USING btree ("child_id","created_at");--> statement-breakpoint
CREATE INDEX "posts_parent_id_index" ON "posts" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "posts_author_id_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "push_devices_user_id_index" ON "push_devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reminders_next_digest_at_index" ON "reminders" USING btree ("next_digest_at");--> statement-breakpoint
CREATE INDEX "retained_deliveries_org_id_started_at_id_index" ON "retained_deliveries" USING btree ("org_id","started_at","id");--> statement-breakpoint
CREATE INDEX "addenda_session_id_index" ON "addenda" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "goal_entries_progress" ON "goal_entries" USING btree ("goal_id","started_at","session_id","value","voided","session_voided","packed_entry");--> statement-breakpoint
CREATE INDEX "goal_entries_by_author" ON "goal_entries" USING btree ("author_id","goal_id","started_at","session_id");--> statement-breakpoint
CREATE INDEX "session_tombstones_child_id_index" ON "session_tombstones" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "sessions_child_id_started_at_id_index" ON "sessions" USING btree ("child_id","started_at","id");--> statement-breakpoint
CREATE INDEX "sessions_author_id_child_id_started_at_id_index" ON "sessions" USING btree ("author_id","child_id","started_at","id");--> statement-breakpoint
CREATE INDEX "sessions_org_id_started_at_id_index" ON "sessions" USING btree ("org_id","started_at","id") WHERE org_id is not null;