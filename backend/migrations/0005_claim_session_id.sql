-- Locks a session id until the transaction ends, and returns whether it is unused. A volatile function takes a
-- new snapshot for each statement, so the check sees a session or tombstone that was committed during the wait.
CREATE FUNCTION claim_session_id(session_id uuid) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(uuid_hash_extended(session_id, 0));
  RETURN NOT EXISTS (SELECT FROM sessions WHERE id = session_id)
    AND NOT EXISTS (SELECT FROM session_tombstones WHERE id = session_id);
END $$;
