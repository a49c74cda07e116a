import { PURGE_DELAY_DAYS } from "@inchstones/core";
import type { Database } from "./database";

type Client = Database["client"];

/** Any of these may have been revoked, used, sent or answered after the backup was made. */
const REVOKE_CREDENTIALS_SQL = `
  delete from auth_tokens;
  delete from revoked_tokens;
  delete from email_codes;
  delete from push_devices;
  delete from outgoing_mail;
  update invites set status = 'revoked' where status = 'pending';
  update access_requests set status = 'closed' where status = 'waiting'`;

/**
 * A second factor stays, or a mailbox alone would open the account. Any recovery code, and any authenticator code up
 * to the present 30-second step, may have been used after the backup was made.
 */
const RESET_SECOND_FACTORS_SQL = `
  delete from second_factors using users where users.id = second_factors.id and not has_second_factor;
  update second_factors
  set recovery_code_hashes = '{}', last_counter = greatest(last_counter, floor(extract(epoch from now()) / 30))`;

/**
 * A suspended member would become active by cancelling their account's deletion, so they are held too.
 * An only admin is the counterpart of a circle's owner. Of several admins, any may have been removed.
 */
const HOLD_MEMBERS_SQL = `
  update memberships set status = 'held' where status <> 'removed' and role <> 'owner';
  update org_members set status = 'held'
  where status <> 'removed' and org_id in (select id from orgs where closed_at is null) and (
    role <> 'admin' or status = 'suspended' or org_id in (
      select org_id from org_members where status = 'active' and role = 'admin'
      group by org_id having count(*) > 1));
  delete from circle_holds;
  delete from roster_holds`;

const INSERT_HOLDS_SQL = `
  with circles as (
    insert into circle_holds (child_id, backup_date)
    select child_id, $1::date from memberships where status = 'held'
    union select child_id, $1::date from org_child_links where status = 'active'
  )
  insert into roster_holds (org_id, backup_date)
  select distinct org_id, $1::date from org_members where status = 'held'`;

/** Restored counters would reach counts that phones have already seen with other data. New ones have new ids. */
const RESET_REVISIONS_SQL = `
  delete from revision_counters;
  insert into revision_counters (child_id, audience_key) select id, 'circle' from children`;

/**
 * A deletion may have been cancelled after the backup was made, so its owner gets 7 days to cancel it again: fewer if
 * the purge would then fall over 29 days after the request, but at least 1. Moving by whole days keeps the timestamps of an
 * account and of the children that it hid equal, and all others distinct.
 */
function buildPostponementSql(table: string, column: string): string {
  const overdueDays = `ceil(extract(epoch from now() - ${column}) / 86400) - ${PURGE_DELAY_DAYS}`;
  const addedDays = `greatest(least(${overdueDays} + 7, 29 - ${PURGE_DELAY_DAYS}), ${overdueDays} + 1, 0)`;
  return `update ${table} set ${column} = ${column} + ${addedDays} * interval '24 hours' where ${column} is not null`;
}

const HELD_ADMINS_SQL = `
  select org_id as "orgId", array_agg(user_id) as "userIds" from org_members
  where role = 'admin' and status in ('active', 'held') group by org_id having every(status = 'held')`;

/** `client` must be inside a transaction. `backupDate` is YYYY-MM-DD. */
export async function holdRestoredAccess(client: Client, backupDate: string): Promise<void> {
  await client.query(REVOKE_CREDENTIALS_SQL);
  await client.query(RESET_SECOND_FACTORS_SQL);
  await client.query(HOLD_MEMBERS_SQL);
  await client.query(INSERT_HOLDS_SQL, [backupDate]);
  await client.query(RESET_REVISIONS_SQL);
  await client.query(buildPostponementSql("users", "deletion_requested_at"));
  await client.query(buildPostponementSql("children", "deleted_at"));
}

/** Unconfirmed accounts keep theirs, since they hold no child's data and may have no mailbox to come back through. */
export async function endRestoredPasswords(client: Client, exceptUserIds: string[]): Promise<void> {
  await client.query(
    "update users set password_hash = null where email_confirmed_at is not null and id <> all($1)",
    [exceptUserIds],
  );
}

/** An unconfirmed address may be someone else's mailbox. */
export async function listConfirmedUserIds(client: Client): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    "select id from users where email_confirmed_at is not null",
  );
  return rows.map(({ id }) => id);
}

/** For each owner of a deleted child, the earliest of those deletions. */
export async function findChildDeletionTimes(client: Client): Promise<Map<string, Date>> {
  const { rows } = await client.query<{ ownerId: string; deletedAt: Date }>(
    `select owner_id as "ownerId", min(deleted_at) as "deletedAt" from children where deleted_at is not null group by 1`,
  );
  return new Map(rows.map(({ ownerId, deletedAt }) => [ownerId, deletedAt]));
}

/** The admins of each organisation whose admins are all held. */
export async function listHeldAdmins(client: Client): Promise<{ orgId: string; userIds: string[] }[]> {
  return (await client.query(HELD_ADMINS_SQL)).rows;
}
