import { DAY_MS, MINUTE_MS, SECOND_MS } from "@inchstones/core";
import { DateTime } from "luxon";
import { loadServerClock } from "../../../mobile/src/offline/serverClock";
import { createFamily } from "../../support/api";
import {
  buildSessionContent,
  listStoredSessions,
  loadChildren,
  loseRequest,
  saveAndSync,
  sendOverHttp,
  setUpPhones,
} from "./support/fixtures";

const YEAR_MS = 365 * DAY_MS;
const { server, signInOnNewPhone } = setUpPhones();

/** The phone that is a year fast edits offline after a restart. A minute later, the other phone corrects the session. */
async function setUpConflict() {
  const { owner, child } = await createFamily(server);
  const content = buildSessionContent(child.id);
  const fastPhone = await signInOnNewPhone(owner, YEAR_MS);
  await saveAndSync(fastPhone, content);
  fastPhone.network.transport = loseRequest;
  await fastPhone.restartApp();
  await saveAndSync(fastPhone, { ...content, whatHappened: "Earlier edit" });

  server.clock.advanceTime(MINUTE_MS);
  await saveAndSync(await signInOnNewPhone(owner), { ...content, whatHappened: "Later correction" });
  server.clock.advanceTime(MINUTE_MS);
  fastPhone.network.transport = sendOverHttp;
  await fastPhone.getOutbox().syncRecords();
  return { fastPhone, content, listSessions: () => listStoredSessions(owner, child.id) };
}

test("a phone a year fast does not block a later correction", async () => {
  const { listSessions } = await setUpConflict();

  expect(await listSessions()).toMatchObject([{ whatHappened: "Later correction" }]);
});

test("the phone that loses a conflict is told, and keeps its text", async () => {
  const { fastPhone } = await setUpConflict();

  expect(fastPhone.getQueuedSessions()).toMatchObject([
    { revision: { whatHappened: "Earlier edit" }, failure: { kind: "superseded" } },
  ]);
});

test("the phone that loses a conflict can overwrite the other version", async () => {
  const { fastPhone, content, listSessions } = await setUpConflict();

  await fastPhone.getQueue().overwriteSession(content.id);
  await fastPhone.getOutbox().syncRecords();

  expect(await listSessions()).toMatchObject([{ whatHappened: "Earlier edit" }]);
});

test("a phone whose clock was set back since its last contact does not lose its own edit", async () => {
  const { owner, child } = await createFamily(server);
  const content = buildSessionContent(child.id);
  const phone = await signInOnNewPhone(owner);
  await loadChildren(phone);
  await saveAndSync(phone, content);

  phone.hardware.clockSkewMs = -YEAR_MS;
  await saveAndSync(phone, { ...content, whatHappened: "Edited" });

  expect(await listStoredSessions(owner, child.id)).toMatchObject([{ whatHappened: "Edited" }]);
});

test.each(["2026-11-01T01:06:00.000-05:00", "2026-11-01T01:06:00.000-06:00"])(
  "%s, in the hour that Chicago has twice, saves and reads back",
  async (startedAt) => {
    server.clock.setTime("2026-11-01T12:00:00Z");
    const { owner, child } = await createFamily(server);

    await saveAndSync(await signInOnNewPhone(owner), buildSessionContent(child.id, { startedAt }));

    const [session] = await listStoredSessions(owner, child.id);
    expect(DateTime.fromISO(session.startedAt, { zone: "America/Chicago" }).toISO()).toBe(startedAt);
  },
);

test("a slow request does not move an accurate clock", async () => {
  let deviceTimeMs = 0;
  const clock = await loadServerClock({ getItem: async () => null }, () => deviceTimeMs);

  const recordServerTime = clock.startMeasurement();
  deviceTimeMs = 14 * SECOND_MS;
  recordServerTime(9 * SECOND_MS);

  expect(clock.getTime().getTime()).toBe(deviceTimeMs);
});
