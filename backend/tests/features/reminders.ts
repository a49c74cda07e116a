import { randomUUID } from "node:crypto";
import { readSuccessBody } from "../../../test/support/api";
import type { Feature } from "../support/features";

const DIGEST_REMINDER = { type: "boardDigest", enabled: true, weekdays: [], time: "19:00", timeZone: "UTC" };

export const feature: Feature = {
  async addRecords({ owner, therapist }) {
    for (const user of [owner, therapist]) {
      await readSuccessBody(user.put("/reminders", { reminders: [DIGEST_REMINDER] }));
      await readSuccessBody(user.post("/devices", { deviceId: randomUUID(), platform: "ios" }));
    }
  },
};
