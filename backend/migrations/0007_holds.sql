CREATE TABLE "circle_holds" (
	"child_id" uuid PRIMARY KEY NOT NULL,
	"backup_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "roster_holds" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"backup_date" date NOT NULL
);
--> statement-breakpoint
ALTER TABLE "circle_holds" ADD CONSTRAINT "circle_holds_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_holds" ADD CONSTRAINT "roster_holds_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;