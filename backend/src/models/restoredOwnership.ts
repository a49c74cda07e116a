import type { Database } from "./database";
import type { UserRecord } from "./tables/accounts";

type Client = Database["client"];

interface OrgAdmin {
  orgId: string;
  userId: string;
}

/** A parent who does not own the circle. */
export interface CoParent {
  childId: string;
  userId: string;
  ownerId: string;
}

/** The two changes touch different rows. An organisation or user that the backup lacks is skipped. */
const REPLACE_ADMINS_SQL = `
  with admins as (
    select * from unnest($1::uuid[], $2::uuid[]) as admins (org_id, user_id)
    where org_id in (select id from orgs where closed_at is null)
      and user_id in (select id from users where deletion_requested_at is null)
  ), demoted as (
    update org_members set role = 'therapist'
    where role = 'admin' and org_id in (select org_id from admins) and (org_id, user_id) not in (select * from admins)
  )
  insert into org_members (org_id, user_id, role, status, created_at)
  select org_id, user_id, 'admin', 'active', now() from admins
  on conflict (org_id, user_id) do update set role = 'admin', status = 'active'`;

const CO_PARENTS_SQL = `
  select child_id as "childId", user_id as "userId", owner_id as "ownerId"
  from memberships join children on children.id = child_id
  where role = 'parent' and status <> 'removed' and deleted_at is null order by children.created_at`;

/** A database has many URLs, but one set of advisory locks. `transactionClient` must be inside a transaction. */
export async function isSameDatabase(transactionClient: Client, otherClient: Client): Promise<boolean> {
  const lockSql = `select pg_try_advisory_xact_lock(hashtext('inchstones.restore')) as "isAcquired"`;
  await transactionClient.query(lockSql);
  return !(await otherClient.query(lockSql)).rows[0].isAcquired;
}

/** For each child's id, the id of its owner. */
export async function findCircleOwnerIds(client: Client): Promise<Map<string, string>> {
  const { rows } = await client.query<{ id: string; ownerId: string }>(
    `select id, owner_id as "ownerId" from children`,
  );
  return new Map(rows.map(({ id, ownerId }) => [id, ownerId]));
}

export async function listCoParents(client: Client): Promise<CoParent[]> {
  return (await client.query<CoParent>(CO_PARENTS_SQL)).rows;
}

export async function listActiveAdmins(client: Client): Promise<OrgAdmin[]> {
  const { rows } = await client.query<OrgAdmin>(
    `select org_id as "orgId", user_id as "userId" from org_members where role = 'admin' and status = 'active'`,
  );
  return rows;
}

/** Makes `admins` the only admins of their organisations. The others stay on the roster as therapists. */
export async function replaceOrgAdmins(client: Client, admins: OrgAdmin[]): Promise<void> {
  await client.query(REPLACE_ADMINS_SQL, [
    admins.map(({ orgId }) => orgId),
    admins.map(({ userId }) => userId),
  ]);
}

/** Frees the address of `user`, which another account may have had at the backup. */
export async function unconfirmOtherAccounts(client: Client, { id, emailHash }: UserRecord): Promise<void> {
  await client.query("update users set email_confirmed_at = null where email_hash = $1 and id <> $2", [
    emailHash,
    id,
  ]);
}
