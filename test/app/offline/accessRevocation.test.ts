import { buildEndpointQuery } from "../../../mobile/src/api/queries";
import {
  addMember,
  buildEntry,
  createFamily,
  createGoal,
  logSession,
  readSuccessBody,
} from "../../support/api";
import { createNote } from "../../support/notes";
import {
  buildSessionContent,
  loadChildren,
  restartAfterCacheWrite,
  saveAndSync,
  setUpPhones,
} from "./support/fixtures";

const MOTOR_NOTE = "Stacked four blocks";
const { server, signInOnNewPhone } = setUpPhones();

/** A therapist whose phone has cached a session about the motor goal. */
async function setUpTherapistPhone(areaScope: string[] = []) {
  const { owner, child, goal } = await createFamily(server);
  const speechGoal = await createGoal(owner, child.id, { areaKey: "communication", title: "Ask for more" });
  await logSession(owner, child.id, { whatHappened: MOTOR_NOTE, entries: [buildEntry(goal.id, 50)] });
  const therapist = await addMember(server, owner, child.id, { areaScope });
  const phone = await signInOnNewPhone(therapist);
  await loadChildren(phone);

  const dumpCache = () => JSON.stringify(phone.getStore().queryClient.getQueriesData({}));
  expect(dumpCache()).toContain(MOTOR_NOTE);
  const fetchGoals = () =>
    phone
      .getStore()
      .queryClient.query(
        buildEndpointQuery(phone.getAccount().client, child.id, "listGoals", { params: { id: child.id } }),
      );
  const memberPath = `/children/${child.id}/members/${therapist.membershipId}`;
  return { owner, child, goal, speechGoal, phone, memberPath, dumpCache, fetchGoals };
}

test("a child missing from the list is dropped from the stored cache", async () => {
  const { owner, child, phone, memberPath, dumpCache } = await setUpTherapistPhone();
  await readSuccessBody(owner.delete(memberPath));

  await loadChildren(phone);
  await restartAfterCacheWrite(phone);

  expect(dumpCache()).not.toContain(child.id);
});

test("a 403 drops the child without another request", async () => {
  const { owner, child, memberPath, dumpCache, fetchGoals } = await setUpTherapistPhone();
  await readSuccessBody(owner.delete(memberPath));

  await expect(fetchGoals()).rejects.toMatchObject({ code: "forbidden" });

  expect(dumpCache()).not.toContain(child.id);
});

test.each([{ areaScope: [] }, { areaScope: ["motor", "communication"] }])(
  "narrowing the scope $areaScope replaces the cache with what is still shared",
  async ({ areaScope }) => {
    const { owner, speechGoal, phone, memberPath, dumpCache } = await setUpTherapistPhone(areaScope);
    await readSuccessBody(owner.patch(memberPath, { areaScope: ["communication"] }));

    await phone
      .getStore()
      .queryClient.query(buildEndpointQuery(phone.getAccount().client, null, "listChildren", {}));
    expect(dumpCache()).not.toContain(MOTOR_NOTE);
    await loadChildren(phone);

    expect(dumpCache()).toContain(speechGoal.title);
  },
);

test("a goal that moves out of scope takes its cached sessions with it", async () => {
  const { owner, goal, dumpCache, fetchGoals } = await setUpTherapistPhone(["motor", "communication"]);
  await readSuccessBody(owner.patch(`/goals/${goal.id}`, { areaKey: "sensory" }));

  await fetchGoals();

  expect(dumpCache()).not.toContain(MOTOR_NOTE);
});

test("a deleted goal leaves the cached sessions of a member who sees every area", async () => {
  const { owner, speechGoal, dumpCache, fetchGoals } = await setUpTherapistPhone();
  await readSuccessBody(owner.delete(`/goals/${speechGoal.id}`));

  await fetchGoals();

  expect(dumpCache()).toContain(MOTOR_NOTE);
});

test("a relaunch finds a moved goal without the child being opened", async () => {
  const { owner, goal, phone, dumpCache } = await setUpTherapistPhone(["motor", "communication"]);
  await readSuccessBody(owner.patch(`/goals/${goal.id}`, { areaKey: "sensory" }));

  await restartAfterCacheWrite(phone);
  await loadChildren(phone);

  expect(dumpCache()).not.toContain(goal.title);
});

test("unsent work for a lost child keeps its text, the child's name and its goals' titles", async () => {
  const { owner, child, goal, phone, memberPath } = await setUpTherapistPhone();
  await readSuccessBody(owner.delete(memberPath));
  const content = buildSessionContent(child.id, { entries: [buildEntry(goal.id, 60)] });

  await saveAndSync(phone, content);
  await loadChildren(phone);
  await phone.restartApp();

  expect(phone.getQueuedSessions()).toMatchObject([
    { revision: content, labels: { childName: child.firstName, goals: [{ title: goal.title }] } },
  ]);
});

test("a parent who loses full access loses the cached notes for parents", async () => {
  const { owner, child } = await createFamily(server);
  const parent = await addMember(server, owner, child.id, { role: "parent", access: "full" });
  await createNote(owner, child.id, { body: "For parents only", audience: "parents" });
  const phone = await signInOnNewPhone(parent);
  const { queryClient } = phone.getStore();
  const { client } = phone.getAccount();
  const dumpCache = () => JSON.stringify(queryClient.getQueriesData({}));
  await loadChildren(phone);
  await queryClient.query(buildEndpointQuery(client, child.id, "listNotes", { params: { id: child.id } }));
  expect(dumpCache()).toContain("For parents only");
  await readSuccessBody(
    owner.patch(`/children/${child.id}/members/${parent.membershipId}`, { access: "contributor" }),
  );

  await queryClient.query(buildEndpointQuery(client, null, "listChildren", {}));

  expect(dumpCache()).not.toContain("For parents only");
});
