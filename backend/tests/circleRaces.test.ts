import { addMember, createFamily, signUp } from "../../test/support/api";
import { buildInvite, createQrInvite } from "../../test/support/invites";
import { setUpPostgresServer } from "./support/servers";

const ROUND_COUNT = 5;

const server = setUpPostgresServer();

function runConcurrently<Result>(count: number, action: () => PromiseLike<Result>) {
  return Promise.all(Array.from({ length: count }, action));
}

function countStatuses(responses: { status: number }[]) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

async function expectExactlyOneOwner(childId: string) {
  const { children, memberships } = server.context.store;
  const [child] = await children.listChildren([childId]);
  const owners = (await memberships.listMemberships(childId)).filter(({ role }) => role === "owner");
  expect(owners).toMatchObject([{ userId: child?.ownerId, status: "active" }]);
}

test("concurrent acceptances of one invite admit one member", async () => {
  const { owner, child } = await createFamily(server);
  const { code } = await createQrInvite(owner, child.id);
  const users = await runConcurrently(8, () => signUp(server));

  const responses = await Promise.all(users.map((user) => user.post("/invites/accept", { code })));

  expect(countStatuses(responses)).toEqual({ 200: 1, 410: 7 });
  expect(await server.context.store.memberships.listMemberships(child.id)).toHaveLength(2);
});

test("a user who accepts several invites at once uses only one", async () => {
  const { owner, child } = await createFamily(server);
  const invites = await runConcurrently(4, () => createQrInvite(owner, child.id));
  const user = await signUp(server);

  const responses = await Promise.all(invites.map(({ code }) => user.post("/invites/accept", { code })));

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 3 });
});

test("a concurrent revocation and acceptance never both succeed", async () => {
  const { owner, child } = await createFamily(server);
  for (let round = 0; round < ROUND_COUNT; round++) {
    const { id, code } = await createQrInvite(owner, child.id);
    const user = await signUp(server);

    const responses = await Promise.all([
      user.post("/invites/accept", { code }),
      owner.delete(`/invites/${id}`),
    ]);

    expect(responses.filter(({ ok }) => !ok).map(({ status }) => status)).toEqual([410]);
  }
});

test("concurrent invites stop at 50 pending", async () => {
  const { owner, child } = await createFamily(server);

  const responses = await runConcurrently(60, () => owner.post("/invites", buildInvite(child.id)));

  expect(countStatuses(responses)).toEqual({ 201: 50, 409: 10 });
  expect((await owner.get(`/children/${child.id}/invites`)).body.invites).toHaveLength(50);
});

test("concurrent transfers leave exactly one owner", async () => {
  const { owner, child } = await createFamily(server);
  const parents = await runConcurrently(4, () => addMember(server, owner, child.id, { role: "parent" }));

  const responses = await Promise.all(
    parents.map(({ membershipId }) => owner.post(`/children/${child.id}/owner`, { membershipId })),
  );

  expect(countStatuses(responses)).toEqual({ 204: 1, 403: 3 });
  await expectExactlyOneOwner(child.id);
});

test("a transfer to a parent who is leaving at that moment leaves exactly one owner", async () => {
  for (let round = 0; round < ROUND_COUNT; round++) {
    const { owner, child } = await createFamily(server);
    const parent = await addMember(server, owner, child.id, { role: "parent" });

    const responses = await Promise.all([
      owner.post(`/children/${child.id}/owner`, { membershipId: parent.membershipId }),
      parent.delete(`/children/${child.id}/members/${parent.membershipId}`),
    ]);

    expect(countStatuses(responses)).toEqual({ 204: 1, 409: 1 });
    await expectExactlyOneOwner(child.id);
  }
});

test("a transfer to a parent who is deleting their account never leaves them a visible child", async () => {
  for (let round = 0; round < ROUND_COUNT; round++) {
    const { owner, child } = await createFamily(server);
    const parent = await addMember(server, owner, child.id, { role: "parent" });

    const [transfer] = await Promise.all([
      owner.post(`/children/${child.id}/owner`, { membershipId: parent.membershipId }),
      parent.delete("/account", { confirmation: "DELETE" }).expect(200),
    ]);

    expect([204, 409]).toContain(transfer.status);
    await owner.get(`/children/${child.id}`).expect(transfer.ok ? 403 : 200);
  }
});

test("an acceptance during the owner's account deletion does not deadlock", async () => {
  for (let round = 0; round < ROUND_COUNT; round++) {
    const { owner, child } = await createFamily(server);
    const { code } = await createQrInvite(owner, child.id);
    const user = await signUp(server);

    const [acceptance] = await Promise.all([
      user.post("/invites/accept", { code }),
      owner.delete("/account", { confirmation: "DELETE" }).expect(200),
    ]);

    expect([200, 410]).toContain(acceptance.status);
  }
});
