import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@inchstones/core";
import fc from "fast-check";
import { loadServerClock } from "../../../mobile/src/api/serverClock";

const YEAR_MS = 365 * DAY_MS;

/** A device that has had one response from the server. Its monotonic timer stops during sleep. */
async function launchDevice(skewMs: number) {
  const items = new Map<string, string>();
  const storage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
  const device = {
    skewMs,
    serverTimeMs: Date.parse("2027-01-09T12:00:00Z"),
    monotonicTimeMs: 0,
    clock: undefined,
    getErrorMs: () => device.clock.getTime().getTime() - device.serverTimeMs,
    sleepFor(durationMs: number) {
      device.serverTimeMs += durationMs;
    },
    runFor(durationMs: number) {
      device.serverTimeMs += durationMs;
      device.monotonicTimeMs += durationMs;
    },
    async restartApp() {
      device.monotonicTimeMs = 0;
      const getDeviceTimeMs = () => device.serverTimeMs + device.skewMs;
      device.clock = await loadServerClock(storage, getDeviceTimeMs, () => device.monotonicTimeMs);
    },
  };
  await device.restartApp();
  device.clock.startMeasurement()(device.serverTimeMs);
  return device;
}

describe.each([
  { name: "a year fast", skewMs: YEAR_MS, sleepMs: 3 * DAY_MS },
  { name: "a year slow", skewMs: -YEAR_MS, sleepMs: 3 * DAY_MS },
  { name: "6 hours fast", skewMs: 6 * HOUR_MS, sleepMs: 5 * HOUR_MS },
  { name: "6 hours slow", skewMs: -6 * HOUR_MS, sleepMs: 20 * MINUTE_MS },
])("a clock that was $name and is corrected offline", ({ skewMs, sleepMs }) => {
  test("gives the right time", async () => {
    const device = await launchDevice(skewMs);

    device.skewMs = 0;
    device.runFor(DAY_MS);

    expect(device.getErrorMs()).toBe(0);
  });

  test("gives the right time after the phone has slept", async () => {
    const device = await launchDevice(skewMs);

    device.skewMs = 0;
    device.sleepFor(sleepMs);

    expect(device.getErrorMs()).toBe(0);
  });

  test("gives the right time after a restart", async () => {
    const device = await launchDevice(skewMs);

    device.skewMs = 0;
    device.sleepFor(sleepMs);
    await device.restartApp();

    expect(device.getErrorMs()).toBe(0);
  });
});

test("a correct clock that is set back a year keeps the right time, also after a restart", async () => {
  const device = await launchDevice(0);

  device.skewMs = -YEAR_MS;
  device.runFor(MINUTE_MS);
  expect(device.getErrorMs()).toBe(0);
  device.sleepFor(DAY_MS);
  await device.restartApp();

  expect(device.getErrorMs()).toBe(0);
});

test.each([YEAR_MS, -YEAR_MS])(
  "a jump of %i ms during a request is not added to the offset",
  async (jumpMs) => {
    const device = await launchDevice(-jumpMs);

    const recordServerTime = device.clock.startMeasurement();
    device.skewMs = 0;
    recordServerTime(device.serverTimeMs);

    expect(device.getErrorMs()).toBe(0);
  },
);

test("sleep is not taken for a jump, unless it lasts about as long as the clock is slow", async () => {
  const durationArbitrary = fc
    .integer({ min: 0, max: (60 * DAY_MS) / SECOND_MS })
    .map((seconds) => seconds * SECOND_MS);
  const property = fc.asyncProperty(
    fc.constantFrom(0, MINUTE_MS, -MINUTE_MS, HOUR_MS, -HOUR_MS, -DAY_MS, YEAR_MS, -YEAR_MS),
    fc.array(fc.record({ sleepMs: durationArbitrary, runMs: durationArbitrary, isRestarted: fc.boolean() })),
    async (skewMs, steps) => {
      fc.pre(steps.every(({ sleepMs }) => Math.abs(sleepMs + skewMs) > Math.abs(skewMs) / 10));
      const device = await launchDevice(skewMs);
      for (const { sleepMs, runMs, isRestarted } of steps) {
        device.sleepFor(sleepMs);
        if (isRestarted) await device.restartApp();
        device.runFor(runMs);
        expect(device.getErrorMs()).toBe(0);
      }
    },
  );
  await fc.assert(property, { seed: 1 });
});

test("the offset that release 1.0 stored still applies", async () => {
  const clock = await loadServerClock({ getItem: async () => "-5000", setItem: async () => {} }, () => 8000);

  expect(clock.getTime().getTime()).toBe(3000);
});

test("a slow request does not move an accurate clock", async () => {
  const device = await launchDevice(0);

  const recordServerTime = device.clock.startMeasurement();
  device.runFor(14 * SECOND_MS);
  recordServerTime(device.serverTimeMs - 5 * SECOND_MS);

  expect(device.getErrorMs()).toBe(0);
});
