import { DAY_MS } from "@inchstones/core";
import { requestGoalAccess } from "../../test/support/accessRequests";
import {
  addMember,
  buildSession,
  createChild,
  createClient,
  createFamily,
  readMailedCode,
  syncSession,
} from "../../test/support/api";
import { addOrgMember, createAssignedFamily, createClinic, linkOrg } from "../../test/support/orgs";
import { signInAgain } from "../../test/support/restore";
import {
  buildAllowance,
  buildAppointment,
  createAllowance,
  createAppointment,
  getRelativeDate,
} from "../../test/support/schedule";
import { holdRestoredAccess } from "../src/models/restoredAccess";
import { runPoolTransaction } from "../src/models/transaction";
import { purgeExpiredData } from "../src/services/deletion/purgeService";
import { requestDeletion, signInByEmailLink } from "./support/accounts";
import { setUpPostgresServer } from "./support/servers";

const BACKUP_DATE = "2030-01-07";

const server = setUpPostgresServer();

/** Holds everything as a restore does, then signs `users` in again. */
async function simulateRestore(...users) {
  await runPoolTransaction(server.pool, (client) => holdRestoredAccess(client, BACKUP_DATE));
  await signInAgain(server, ...users);
}

function confirmMembers(caller, path: string, users) {
  return caller.post(`${path}/confirm-members`, { confirmedUserIds: users.map(({ id }) => id) }).expect(204);
}

async function readAccess(user, child) {
  return (await user.get(`/children/${child.id}`)).body.error?.code ?? "allowed";
}

test("a restore closes a request to manage goals, which the owner could not grant to a held member", async () => {
  const { owner, child } = await createFamily(server);
  await requestGoalAccess(await addMember(server, owner, child.id), child.id);

  await simulateRestore(owner);

  expect((await owner.get("/activity")).body.items).toEqual([]);
});

describe("a held circle", () => {
  let owner, child, member;

  beforeEach(async () => {
    ({ owner, child } = await createFamily(server));
    member = await addMember(server, owner, child.id, { areaScope: ["motor"] });
    await simulateRestore(owner, member);
  });

  test("is open only to its owner", async () => {
    expect([await readAccess(owner, child), await readAccess(member, child)]).toEqual([
      "allowed",
      "circle-held",
    ]);
    await member.get("/children").expect(200, { children: [] });
  });

  test("shows its owner the members to confirm", async () => {
    const members = [
      {
        userId: member.id,
        displayName: member.displayName,
        role: "therapist",
        access: "contributor",
        areaScope: ["motor"],
      },
    ];

    expect((await owner.get("/holds")).body.circles).toEqual([
      { childId: child.id, backupDate: BACKUP_DATE, members, orgNames: [] },
    ]);
  });

  test("tells a member only that they are waiting", async () => {
    await member.get("/holds").expect(200, { circles: [], rosters: [], isCallerHeld: true });
  });

  test("cannot be confirmed by a held member", async () => {
    await member.post(`/children/${child.id}/confirm-members`, { confirmedUserIds: [member.id] }).expect(403);
  });

  test("removes a member who is not confirmed, whatever a later request says", async () => {
    await confirmMembers(owner, `/children/${child.id}`, []);
    await confirmMembers(owner, `/children/${child.id}`, [member]);

    expect(await readAccess(member, child)).toBe("forbidden");
  });

  test("keeps a confirmed member when the request is repeated", async () => {
    await confirmMembers(owner, `/children/${child.id}`, [member]);
    await confirmMembers(owner, `/children/${child.id}`, [member]);

    expect(await readAccess(member, child)).toBe("allowed");
    expect((await owner.get("/holds")).body.circles).toEqual([]);
  });

  test("is not opened by requesting and cancelling an account's deletion", async () => {
    await member.delete("/account", { confirmation: "DELETE" }).expect(200);
    await createClient(server).post("/auth/email-link", { email: member.email });
    const { body } = await createClient(server)
      .post("/auth/email-link", {
        email: member.email,
        code: await readMailedCode(server, member.email),
        cancelDeletion: true,
      })
      .expect(200);

    expect(await readAccess(createClient(server, body.token), child)).not.toBe("allowed");
  });
});

test("a held member's session is accepted once they are confirmed", async () => {
  const { owner, child } = await createFamily(server);
  const member = await addMember(server, owner, child.id);
  await simulateRestore(owner, member);
  const session = buildSession(child.id);
  expect((await syncSession(member, session)).error.code).toBe("circle-held");

  await confirmMembers(owner, `/children/${child.id}`, [member]);

  expect((await syncSession(member, session)).status).toBe("synced");
});

test("a circle of only its owner needs no confirmation", async () => {
  const { owner } = await createFamily(server);

  await simulateRestore(owner);

  expect((await owner.get("/holds")).body.circles).toEqual([]);
});

describe("an admin's access to a held circle's schedule", () => {
  let owner, child, admin, org, therapist;

  beforeEach(async () => {
    ({ owner, child, admin, org, therapist } = await createAssignedFamily(server));
    await createAppointment(admin, child.id, therapist.id);
    await createAllowance(admin, child.id);
    await simulateRestore(owner, admin);
  });

  async function countListedRecords() {
    return {
      visits: (await admin.get(`/schedule?orgId=${org.id}`)).body.visits.length,
      allowances: (await admin.get(`/orgs/${org.id}/allowances`)).body.allowances.length,
    };
  }

  test("is refused", async () => {
    const path = `/children/${child.id}`;

    await admin.get(`${path}/allowances`).expect(403, /circle-held/);
    await admin.post(`${path}/allowances`, buildAllowance()).expect(403, /circle-held/);
    await admin.post(`${path}/appointments`, buildAppointment(therapist.id)).expect(403, /circle-held/);
  });

  test("is missing from the month's record, after the day of the backup", async () => {
    await server.pool.query("update circle_holds set backup_date = $1", [getRelativeDate(0)]);
    const month = getRelativeDate(1).slice(0, 7);

    expect((await admin.get(`/orgs/${org.id}/sessions?month=${month}`)).body.totals.byChild).toEqual([]);
  });

  test("stays in the month's record, up to the day of the backup", async () => {
    await server.pool.query("update circle_holds set backup_date = $1", [getRelativeDate(1)]);
    const month = getRelativeDate(1).slice(0, 7);

    expect((await admin.get(`/orgs/${org.id}/sessions?month=${month}`)).body.totals.attendance.planned).toBe(
      1,
    );
  });

  test("returns to the organisation's lists once the owner confirms", async () => {
    expect(await countListedRecords()).toEqual({ visits: 0, allowances: 0 });

    await confirmMembers(owner, `/children/${child.id}`, [therapist]);

    expect(await countListedRecords()).toEqual({ visits: 1, allowances: 1 });
  });
});

describe("a therapist assigned by an organisation", () => {
  let owner, child, admin, org, therapist;
  const confirmCircle = (users) => confirmMembers(owner, `/children/${child.id}`, users);
  const confirmRoster = (users) => confirmMembers(admin, `/orgs/${org.id}`, users);

  beforeEach(async () => {
    ({ owner, child, admin, org, therapist } = await createAssignedFamily(server));
    await simulateRestore(owner, admin, therapist);
  });

  test.each([
    ["family", [confirmCircle, confirmRoster]],
    ["organisation", [confirmRoster, confirmCircle]],
  ])("needs both confirmations, the %s's first", async (_title, [confirmFirst, confirmSecond]) => {
    await confirmFirst([therapist]);
    expect(await readAccess(therapist, child)).toBe("circle-held");

    await confirmSecond([therapist]);
    expect(await readAccess(therapist, child)).toBe("allowed");
  });

  test("gets access when both confirm at once", async () => {
    await Promise.all([confirmCircle([therapist]), confirmRoster([therapist])]);

    expect(await readAccess(therapist, child)).toBe("allowed");
  });

  test("is removed if the organisation leaves them out, although the family confirmed them", async () => {
    await confirmCircle([therapist]);
    await confirmRoster([]);

    expect(await readAccess(therapist, child)).toBe("forbidden");
  });

  test("is removed if the family ends the link before it confirms", async () => {
    await confirmRoster([therapist]);
    await owner.delete(`/children/${child.id}/org-links/${org.id}`).expect(204);
    await confirmCircle([therapist]);

    expect(await readAccess(therapist, child)).toBe("forbidden");
  });

  test("comes back with only the areas to which the family narrowed the link", async () => {
    await confirmRoster([therapist]);
    await owner.patch(`/children/${child.id}/org-links/${org.id}`, { areaScope: ["motor"] }).expect(200);
    expect(await readAccess(therapist, child)).toBe("circle-held");
    await confirmCircle([therapist]);

    expect((await therapist.get(`/children/${child.id}`)).body.child.membership.areaScope).toEqual(["motor"]);
  });
});

test("an organisation cannot assign anyone to a held circle", async () => {
  const { owner, child } = await createFamily(server);
  const { admin, org } = await createClinic(server);
  await linkOrg(owner, child.id, org);
  await simulateRestore(admin);

  await admin.post(`/orgs/${org.id}/assignments`, { therapistId: admin.id, childId: child.id }).expect(403);
});

describe("a deletion that was pending at the backup", () => {
  async function backdateDeletions(ownerId: string, ageDays: number) {
    const values = [ownerId, `${ageDays * 24} hours`];
    await server.pool.query(
      "update children set deleted_at = deleted_at - $2::interval where owner_id = $1",
      values,
    );
    await server.pool.query(
      "update users set deletion_requested_at = deletion_requested_at - $2::interval where id = $1",
      values,
    );
  }

  test.each([
    [2.5, 11.5],
    [13.5, 7.5],
    [20.5, 7.5],
    [25.5, 3.5],
    [28.5, 1.5],
    [90.5, 1.5],
  ])("is %d days old at the restore, and is purged %d days later", async (ageDays, remainingDays) => {
    const { owner, child } = await createFamily(server);
    await owner.delete(`/children/${child.id}`).expect(204);
    await backdateDeletions(owner.id, ageDays);

    await simulateRestore(owner);

    const [{ purgeAt }] = (await owner.get("/deleted-children")).body.children;
    expect((Date.parse(purgeAt) - Date.now()) / DAY_MS).toBeCloseTo(remainingDays, 1);
  });

  test("can be cancelled again although it fell due, which restores only the children that it hid", async () => {
    const { owner, child } = await createFamily(server);
    await owner.delete(`/children/${(await createChild(owner)).id}`).expect(204);
    await backdateDeletions(owner.id, 1);
    await requestDeletion(owner);
    await backdateDeletions(owner.id, 15);

    await simulateRestore();
    await purgeExpiredData(server.context);

    const restoredUser = await signInByEmailLink(server, owner.email, { cancelDeletion: true });
    expect((await restoredUser.get("/children")).body.children).toMatchObject([{ id: child.id }]);
  });
});

test("of several admins, none can open the organisation", async () => {
  const { admin, org } = await createClinic(server);
  const admins = [admin, await addOrgMember(server, admin, org.id, { role: "admin" })];

  await simulateRestore(...admins);

  for (const user of admins) await user.get(`/orgs/${org.id}/members`).expect(403);
});
