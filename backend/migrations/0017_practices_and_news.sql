CREATE TYPE "public"."access_request_status" AS ENUM('waiting', 'granted', 'declined', 'closed');--> statement-breakpoint
CREATE TYPE "public"."check_in_outcome" AS ENUM('done', 'too-hard');--> statement-breakpoint
CREATE TABLE "access_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"status" "access_request_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"practice_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"goal_id" uuid NOT NULL,
	"author_id" uuid,
	"outcome" "check_in_outcome" NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "practices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"goal_id" uuid NOT NULL,
	"author_id" uuid,
	"times_per_week" smallint NOT NULL,
	"edited_fields" text[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "seen_marks" DROP CONSTRAINT "seen_marks_user_id_child_id_pk";--> statement-breakpoint
ALTER TABLE "seen_marks" ADD COLUMN "topic" text DEFAULT 'all' NOT NULL;--> statement-breakpoint
ALTER TABLE "access_requests" ADD CONSTRAINT "access_requests_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_requests" ADD CONSTRAINT "access_requests_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practices" ADD CONSTRAINT "practices_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practices" ADD CONSTRAINT "practices_goal_id_goals_id_fk" FOREIGN KEY ("goal_id") REFERENCES "public"."goals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practices" ADD CONSTRAINT "practices_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "access_requests_child_id_author_id_index" ON "access_requests" USING btree ("child_id","author_id");--> statement-breakpoint
CREATE INDEX "access_requests_author_id_index" ON "access_requests" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "check_ins_child_id_occurred_at_id_index" ON "check_ins" USING btree ("child_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "check_ins_practice_id_index" ON "check_ins" USING btree ("practice_id");--> statement-breakpoint
CREATE INDEX "check_ins_author_id_index" ON "check_ins" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "practices_child_id_created_at_id_index" ON "practices" USING btree ("child_id","created_at","id");--> statement-breakpoint
CREATE INDEX "practices_goal_id_index" ON "practices" USING btree ("goal_id");--> statement-breakpoint
CREATE INDEX "practices_author_id_index" ON "practices" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "seen_marks_user_id_child_id_topic_index" ON "seen_marks" USING btree ("user_id","child_id","topic");
--> statement-breakpoint
-- What arrived before unread marks existed is not news. Posts that a digest has yet to count stay unread.
INSERT INTO "seen_marks" ("user_id", "child_id", "topic", "seen_through")
SELECT m."user_id", m."child_id", topics."topic", coalesce(r."digested_until", now())
FROM "memberships" m
CROSS JOIN unnest(ARRAY['session', 'post', 'goal-set']) AS topics ("topic")
LEFT JOIN "reminders" r ON topics."topic" = 'post' AND r."user_id" = m."user_id" AND r."next_digest_at" IS NOT NULL;
