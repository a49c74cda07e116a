ALTER TYPE "public"."access_event_type" ADD VALUE 'member-suspended';--> statement-breakpoint
ALTER TYPE "public"."access_event_type" ADD VALUE 'member-resumed';--> statement-breakpoint
ALTER TYPE "public"."access_event_type" ADD VALUE 'member-confirmed';--> statement-breakpoint
ALTER TYPE "public"."member_status" ADD VALUE 'held';--> statement-breakpoint
ALTER TYPE "public"."member_status" ADD VALUE 'suspended';--> statement-breakpoint
CREATE TABLE "name_snapshots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"owner_id" uuid,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "past_assignments" (
	"org_id" uuid NOT NULL,
	"therapist_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "past_assignments_pk" PRIMARY KEY("child_id","therapist_id","started_at","org_id")
);
--> statement-breakpoint
ALTER TABLE "assignments" ADD COLUMN "revoked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "assignments" ADD COLUMN "revoked_by" uuid;--> statement-breakpoint
ALTER TABLE "orgs" ADD COLUMN "closed_by" uuid;--> statement-breakpoint
ALTER TABLE "retained_deliveries" ADD COLUMN "therapist_key" uuid;--> statement-breakpoint
ALTER TABLE "name_snapshots" ADD CONSTRAINT "name_snapshots_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_snapshots" ADD CONSTRAINT "name_snapshots_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_snapshots" ADD CONSTRAINT "name_snapshots_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_assignments" ADD CONSTRAINT "past_assignments_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_assignments" ADD CONSTRAINT "past_assignments_therapist_id_users_id_fk" FOREIGN KEY ("therapist_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_assignments" ADD CONSTRAINT "past_assignments_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "name_snapshots_child_id_org_id_index" ON "name_snapshots" USING btree ("child_id","org_id");--> statement-breakpoint
CREATE INDEX "name_snapshots_owner_id_index" ON "name_snapshots" USING btree ("owner_id");--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_revoked_by_users_id_fk" FOREIGN KEY ("revoked_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orgs" ADD CONSTRAINT "orgs_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assignments_pending_revocation" ON "assignments" USING btree ("child_id") WHERE active and revoked_at is not null;
--> statement-breakpoint
-- An assignment ended at the first later event that unassigned the therapist or ended their membership.
INSERT INTO past_assignments (org_id, therapist_id, child_id, started_at, ended_at)
SELECT assigned.org_id, assigned.subject_id, assigned.child_id, assigned.occurred_at, max(ended.occurred_at)
FROM access_events assigned
CROSS JOIN LATERAL (
  SELECT later.occurred_at FROM access_events later
  WHERE later.child_id = assigned.child_id AND later.subject_id = assigned.subject_id AND later.id > assigned.id
    AND (later.type IN ('member-removed', 'member-left')
      OR (later.type = 'therapist-unassigned' AND later.org_id = assigned.org_id))
  ORDER BY later.id LIMIT 1
) ended
WHERE assigned.type = 'therapist-assigned' AND assigned.org_id IS NOT NULL
GROUP BY assigned.org_id, assigned.subject_id, assigned.child_id, assigned.occurred_at;
