UPDATE "goal_entries" SET "sample_size" = (SELECT "duration_min" FROM "sessions" WHERE "sessions"."id" = "session_id")
WHERE "measure_type"::text = 'duration';
