ALTER TYPE "public"."revocation_reason" ADD VALUE 'ended-elsewhere';--> statement-breakpoint
ALTER TYPE "public"."revocation_reason" ADD VALUE 'second-factor-changed';--> statement-breakpoint
CREATE TABLE "second_factors" (
	"id" uuid PRIMARY KEY NOT NULL,
	"setup_token_hash" "bytea" NOT NULL,
	"setup_counter" integer,
	"last_counter" integer NOT NULL,
	"recovery_code_hashes" text[] NOT NULL,
	"ciphertext" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" DROP CONSTRAINT "users_email_hash_unique";--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD COLUMN "sign_in_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD COLUMN "device_name" text;--> statement-breakpoint
ALTER TABLE "revoked_tokens" ADD COLUMN "sign_in_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "sign_in_key" "bytea";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "has_second_factor" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "ends_on" date;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "ends_on" date;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "expired_org_ids" uuid[];--> statement-breakpoint
ALTER TABLE "orgs" ADD COLUMN "requires_second_factor" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "second_factors" ADD CONSTRAINT "second_factors_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "users_confirmed_email" ON "users" USING btree ("email_hash") WHERE email_confirmed_at is not null;--> statement-breakpoint
CREATE INDEX "users_email_hash_sign_in_key_index" ON "users" USING btree ("email_hash","sign_in_key");--> statement-breakpoint
CREATE INDEX "memberships_pending_end" ON "memberships" USING btree ("ends_on") WHERE ends_on is not null and not removed_by_owner;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_owner_never_ends" CHECK (role <> 'owner' or ends_on is null);