CREATE TYPE "public"."revocation_reason" AS ENUM('password-changed', 'password-removed', 'deleted-here', 'deleted-elsewhere');--> statement-breakpoint
CREATE TABLE "revoked_tokens" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" "revocation_reason" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "responded_by" uuid;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "undeliverable" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "revoked_tokens" ADD CONSTRAINT "revoked_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "revoked_tokens_user_id_index" ON "revoked_tokens" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_responded_by_users_id_fk" FOREIGN KEY ("responded_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invites_responded_by_index" ON "invites" USING btree ("responded_by");
--> statement-breakpoint
-- A newer invite to the same address and target withdraws the older ones, whatever became of it.
UPDATE invites AS older SET status = 'revoked'
WHERE older.status = 'pending' AND EXISTS (
  SELECT FROM invites AS newer
  WHERE newer.email_hash = older.email_hash
    AND (newer.child_id = older.child_id OR newer.org_id = older.org_id)
    AND (newer.created_at, newer.id) > (older.created_at, older.id)
);
