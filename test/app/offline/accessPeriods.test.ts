import { DAY_MS } from "@inchstones/core";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { buildQueryKey } from "../../../mobile/src/api/queries";
import { addMember, createChild, createClient, createFamily } from "../../support/api";
import { createAssignedFamily } from "../../support/orgs";
import { createAppointment } from "../../support/schedule";
import { enableSecondFactor, requireSecondFactor } from "../../support/secondFactor";
import { waitUntil } from "../../support/wait";
import {
  buildSessionContent,
  listStoredSessions,
  loadChildren,
  saveAndSync,
  setUpPhones,
  waitForCacheWrite,
} from "./support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();

function getDateAfter(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function dumpCache(phone) {
  return JSON.stringify(phone.getStore().queryClient.getQueriesData({}));
}

async function setUpHelperPhone() {
  const { owner, child, goal } = await createFamily(server);
  const helper = await addMember(server, owner, child.id, { endsOn: getDateAfter(1) });
  const phone = await signInOnNewPhone(helper);
  await loadChildren(phone);
  await waitForCacheWrite(phone);
  expect(dumpCache(phone)).toContain(goal.title);
  return { owner, child, helper, phone, path: `/children/${child.id}/members/${helper.membershipId}` };
}

test("an offline phone that is launched after the last day drops the child", async () => {
  const { child, phone } = await setUpHelperPhone();
  onlineManager.setOnline(false);
  phone.killApp();

  phone.hardware.clockSkewMs = 3 * DAY_MS;
  await phone.restartApp();

  expect(dumpCache(phone)).not.toContain(child.id);
});

test("an offline phone that returns to the foreground after the last day drops the child", async () => {
  const { child, phone } = await setUpHelperPhone();
  onlineManager.setOnline(false);
  focusManager.setFocused(false);

  jest.spyOn(phone.getStore().clock, "getTime").mockReturnValue(new Date(Date.now() + 3 * DAY_MS));
  focusManager.setFocused(true);

  expect(dumpCache(phone)).not.toContain(child.id);
});

test("another child's visits stay on an offline phone after the last day", async () => {
  const { child, helper, phone } = await setUpHelperPhone();
  const ownChild = await createChild(helper);
  for (const { id } of [child, ownChild]) await createAppointment(helper, id, helper.id);
  await loadChildren(phone);
  onlineManager.setOnline(false);
  await waitForCacheWrite(phone);
  phone.killApp();

  phone.hardware.clockSkewMs = 3 * DAY_MS;
  await phone.restartApp();

  const { visits } = phone.getStore().queryClient.getQueryData(buildQueryKey(null, "getTimetable", {}));
  expect(visits).toMatchObject([{ childId: ownChild.id }]);
});

test("an extension sends refused work without the user's action", async () => {
  const { owner, child, phone, path } = await setUpHelperPhone();
  await owner.patch(path, { endsOn: getDateAfter(-1) }).expect(200);
  await saveAndSync(phone, buildSessionContent(child.id));
  expect(phone.getQueuedSessions()).toMatchObject([{ failure: { kind: "refused" } }]);

  await owner.patch(path, { endsOn: getDateAfter(7) }).expect(200);
  await loadChildren(phone);

  await waitUntil(() => phone.getQueuedSessions().length === 0);
  expect(await listStoredSessions(owner, child.id)).toHaveLength(1);
});

test("work that an organisation holds back is sent once the second factor is set up", async () => {
  const { owner, child, admin, org, therapist } = await createAssignedFamily(server);
  const phone = await signInOnNewPhone(therapist);
  await requireSecondFactor(admin, org.id);
  await saveAndSync(phone, buildSessionContent(child.id));
  expect(phone.getQueuedSessions()).toMatchObject([{ failure: { code: "second-factor-required" } }]);

  await enableSecondFactor({ ...therapist, ...createClient(server, phone.getAccount().credentials.token) });
  await phone.getOutbox().syncRecords();

  expect(await listStoredSessions(owner, child.id)).toHaveLength(1);
});

test("a phone whose sign-in was ended deletes its cache at its next request", async () => {
  const { helper, phone } = await setUpHelperPhone();
  await helper.delete("/account/sign-ins").expect(204);

  await expect(phone.getAccount().refreshUser()).rejects.toMatchObject({ reason: "ended-elsewhere" });

  await waitUntil(() => phone.getAccount().credentials === null);
  expect([...phone.hardware.storage.keys()].join()).not.toContain("cache/");
});
