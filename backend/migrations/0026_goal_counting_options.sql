CREATE TYPE "public"."episode_summary" AS ENUM('total', 'longest', 'average');--> statement-breakpoint
ALTER TYPE "public"."count_basis" ADD VALUE 'week' BEFORE 'total';--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "counts_distinct" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "episode_summary" "episode_summary" DEFAULT 'total' NOT NULL;