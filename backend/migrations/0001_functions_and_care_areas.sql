INSERT INTO care_area_version (version) VALUES (0);
--> statement-breakpoint
-- The row lock on the counter makes versions commit in order, so a client cannot skip one.
CREATE FUNCTION assign_care_area_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' OR (TG_OP = 'UPDATE' AND NEW.key <> OLD.key) THEN
    RAISE EXCEPTION 'care area "%" is cached on phones; set active = false instead', OLD.key;
  END IF;
  UPDATE care_area_version SET version = version + 1 RETURNING version INTO NEW.version;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER care_areas_version BEFORE INSERT OR UPDATE OR DELETE ON care_areas
  FOR EACH ROW EXECUTE FUNCTION assign_care_area_version();
--> statement-breakpoint
INSERT INTO care_areas (key, plain_name, clinical_term, sort_order) VALUES
  ('communication', 'Talking and understanding', 'Communication', 1),
  ('cognitive', 'Thinking and learning', 'Cognitive', 2),
  ('daily-living', 'Everyday skills', 'Daily living', 3),
  ('behavioural', 'Feelings and actions', 'Behavioural', 4),
  ('sensory', 'Senses and comfort', 'Sensory', 5),
  ('motor', 'Moving and using hands', 'Motor', 6);
--> statement-breakpoint
CREATE FUNCTION reject_access_event_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'access_events is append-only';
END $$;
--> statement-breakpoint
-- Foreign key actions run at a greater trigger depth, so a purge can still remove its rows.
CREATE TRIGGER access_events_append_only BEFORE UPDATE OR DELETE ON access_events
  FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_access_event_change();
--> statement-breakpoint
-- Locks a session id until the transaction ends, and returns whether it is unused. A volatile function takes a
-- new snapshot for each statement, so the check sees a session or tombstone that was committed during the wait.
CREATE FUNCTION claim_session_id(session_id uuid) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(uuid_hash_extended(session_id, 0));
  RETURN NOT EXISTS (SELECT FROM sessions WHERE id = session_id)
    AND NOT EXISTS (SELECT FROM session_tombstones WHERE id = session_id);
END $$;
--> statement-breakpoint
CREATE FUNCTION copy_session_author() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE goal_entries SET author_id = NEW.author_id WHERE session_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Runs when a user is purged. A foreign key on the entries would check the author again for each one inserted.
CREATE TRIGGER sessions_copy_author AFTER UPDATE OF author_id ON sessions
  FOR EACH ROW EXECUTE FUNCTION copy_session_author();
