import { DAY_MS, LIMITS } from "@inchstones/core";
import { createChild, signUp } from "../../test/support/api";
import { describeWithEachStore } from "./support/servers";

const SESSION_REMINDER = { type: "sessionLog", enabled: true, weekdays: [1, 7], time: "07:05" };

async function saveReminder(user, overrides = {}) {
  const response = await user
    .put("/reminders", { reminders: [{ ...SESSION_REMINDER, ...overrides }] })
    .expect(200);
  return response.body.reminders[0];
}

describeWithEachStore("reminders", (server) => {
  test("both are off by default", async () => {
    const user = await signUp(server);
    expect((await user.get("/reminders")).body.reminders).toMatchObject([
      { type: "sessionLog", enabled: false },
      { type: "boardDigest", enabled: false },
    ]);
  });

  test("saving one leaves the other as it was", async () => {
    const user = await signUp(server);
    await saveReminder(user, { timeZone: "Asia/Kolkata" });
    await saveReminder(user, { type: "boardDigest", time: "20:00" });
    expect((await user.get("/reminders")).body.reminders).toEqual([
      { ...SESSION_REMINDER, timeZone: "Asia/Kolkata" },
      { ...SESSION_REMINDER, type: "boardDigest", time: "20:00", timeZone: "UTC" },
    ]);
  });

  test("they belong to one account", async () => {
    await saveReminder(await signUp(server));
    const otherUser = await signUp(server);
    expect((await otherUser.get("/reminders")).body.reminders[0].enabled).toBe(false);
  });

  test("without a time zone, a new reminder takes the child's", async () => {
    const user = await signUp(server);
    await createChild(user, { timeZone: "Pacific/Auckland" });
    expect((await saveReminder(user)).timeZone).toBe("Pacific/Auckland");
  });

  test("without a time zone, a stored reminder keeps its own", async () => {
    const user = await signUp(server);
    await saveReminder(user, { timeZone: "Europe/London" });
    expect((await saveReminder(user)).timeZone).toBe("Europe/London");
  });

  test("weekdays are sorted and deduplicated, and 0 is Sunday", async () => {
    expect((await saveReminder(await signUp(server), { weekdays: [0, 3, 1, 3] })).weekdays).toEqual([
      1, 3, 7,
    ]);
  });

  test.each([
    ["time", "24:00"],
    ["time", "07:05:30"],
    ["weekdays", [8]],
    ["weekdays", []],
    ["timeZone", "Mars/Olympus"],
    ["type", "other"],
  ])("%s %j is refused", async (field, value) => {
    const user = await signUp(server);
    const response = await user
      .put("/reminders", { reminders: [{ ...SESSION_REMINDER, [field]: value }] })
      .expect(400);
    expect(response.body.error.details[0].field).toContain(`reminders.0.${field}`);
  });

  test("a type that is listed twice is refused", async () => {
    const user = await signUp(server);
    await user.put("/reminders", { reminders: [SESSION_REMINDER, SESSION_REMINDER] }).expect(400);
  });

  test("a device is registered with the push sender", async () => {
    const device = { deviceId: "first-phone", platform: "ios" };
    await (await signUp(server)).post("/devices", device).expect(204);
    expect(server.pushSender.devices).toContainEqual(device);
  });

  test("a device is stored once, under the account that registered it last", async () => {
    const device = { deviceId: "shared-phone", platform: "android" };
    const [firstUser, secondUser] = [await signUp(server), await signUp(server)];
    for (const user of [firstUser, secondUser]) await user.post("/devices", device).expect(204);
    const { pushDevices } = await server.readTables();
    expect(pushDevices.filter(({ deviceId }) => deviceId === device.deviceId)).toEqual([
      { ...device, userId: secondUser.id, registeredAt: expect.any(Date) },
    ]);
  });

  test("a device id with a NUL character is refused", async () => {
    await (await signUp(server)).post("/devices", { deviceId: "a\u0000", platform: "ios" }).expect(400);
  });

  test("a device past the limit replaces the one that was registered longest ago", async () => {
    const user = await signUp(server);
    const deviceIds = Array.from({ length: LIMITS.devicesPerAccount }, (_, index) => `phone-${index}`);
    for (const deviceId of [...deviceIds, "phone-0", "new-phone"]) {
      server.clock.advanceTime(1000);
      await user.post("/devices", { deviceId, platform: "ios" }).expect(204);
    }
    const storedIds = await server.context.store.reminders.listPushDeviceIds(user.id);
    expect(storedIds.reverse()).toEqual([...deviceIds.slice(2), "phone-0", "new-phone"]);
  });

  describe("the later choice wins", () => {
    async function saveTime(user, time: string, offsetMs: number) {
      const updatedAt = new Date(server.clock.now().getTime() + offsetMs).toISOString();
      const reminders = [{ ...SESSION_REMINDER, time, updatedAt }];
      return (await user.put("/reminders", { reminders }).expect(200)).body.reminders[0].time;
    }

    test("over an earlier one that arrives late", async () => {
      const user = await signUp(server);
      await saveTime(user, "08:00", 0);
      expect(await saveTime(user, "09:00", -DAY_MS)).toBe("08:00");
    });

    test("over one from a fast clock", async () => {
      const user = await signUp(server);
      await saveTime(user, "08:00", DAY_MS);
      expect(await saveTime(user, "09:00", 0)).toBe("09:00");
    });
  });
});
