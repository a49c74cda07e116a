import { onlineManager } from "@tanstack/react-query";
import { sendOverHttp } from "../../app/offline/support/fixtures";
import { launchPhone, type Phone } from "../../app/offline/support/phone";
import { readFixture, type UpgradedServer } from "./releasedServer";

/** Before each test of the enclosing suite, launches today's app on the released store: offline, at the time of its capture. */
export function setUpUpgradedPhone({ format, server, captured }: UpgradedServer, fileName = "phone.json") {
  const phone = {} as Phone;

  beforeEach(async () => {
    jest.spyOn(Date, "now").mockReturnValue(Date.parse(captured.capturedAt));
    server.clock.resetTime();
    onlineManager.setOnline(false);
    Object.assign(
      phone,
      await launchPhone(server.url, (request) => sendOverHttp({ ...request, proxy: false })),
    );
    for (const [area, items] of Object.entries(JSON.parse(readFixture(format, fileName)))) {
      for (const [key, value] of Object.entries(items)) phone.hardware[area].set(key, value);
    }
    await phone.restartApp();
  });

  afterEach(() => {
    phone.killApp();
    jest.restoreAllMocks();
  });

  return phone;
}

export function connectAndSync(phone: Phone) {
  onlineManager.setOnline(true);
  return phone.getOutbox().syncRecords();
}
