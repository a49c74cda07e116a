CREATE TYPE "public"."review_comment_kind" AS ENUM('goal', 'barriers', 'recommendations', 'family');--> statement-breakpoint
CREATE TYPE "public"."review_status" AS ENUM('draft', 'issued', 'withdrawn');--> statement-breakpoint
CREATE TABLE "review_areas" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"review_id" uuid NOT NULL,
	"area_key" text NOT NULL,
	"is_draft" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"review_id" uuid NOT NULL,
	"kind" "review_comment_kind" NOT NULL,
	"goal_id" uuid,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_snapshots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"area_keys" text[] NOT NULL,
	"omitted_win_ids" uuid[] NOT NULL,
	"parent_note_ids" uuid[] NOT NULL,
	"status" "review_status" NOT NULL,
	"issued_at" timestamp (3) with time zone,
	"issued_by" uuid
);
--> statement-breakpoint
ALTER TABLE "review_areas" ADD CONSTRAINT "review_areas_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_areas" ADD CONSTRAINT "review_areas_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_areas" ADD CONSTRAINT "review_areas_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_areas" ADD CONSTRAINT "review_areas_area_key_care_areas_key_fk" FOREIGN KEY ("area_key") REFERENCES "public"."care_areas"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_comments" ADD CONSTRAINT "review_comments_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_comments" ADD CONSTRAINT "review_comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_comments" ADD CONSTRAINT "review_comments_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_comments" ADD CONSTRAINT "review_comments_goal_id_goals_id_fk" FOREIGN KEY ("goal_id") REFERENCES "public"."goals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_snapshots" ADD CONSTRAINT "review_snapshots_id_reviews_id_fk" FOREIGN KEY ("id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_issued_by_users_id_fk" FOREIGN KEY ("issued_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "review_areas_child_id_is_draft_created_at_index" ON "review_areas" USING btree ("child_id","is_draft","created_at");--> statement-breakpoint
CREATE INDEX "review_areas_review_id_index" ON "review_areas" USING btree ("review_id");--> statement-breakpoint
CREATE INDEX "review_areas_author_id_index" ON "review_areas" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "review_comments_review_id_author_id_index" ON "review_comments" USING btree ("review_id","author_id");--> statement-breakpoint
CREATE INDEX "review_comments_child_id_index" ON "review_comments" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "review_comments_goal_id_index" ON "review_comments" USING btree ("goal_id");--> statement-breakpoint
CREATE INDEX "review_comments_author_id_index" ON "review_comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reviews_child_id_index" ON "reviews" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "reviews_author_id_index" ON "reviews" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reviews_issued_by_index" ON "reviews" USING btree ("issued_by");