import { DAY_MS } from "@inchstones/core";
import { addMember, createChild, createFamily } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { getText, goBack, openChild } from "./support/actions";
import { waitForCachedText } from "./support/deviceStorage";
import { expect, test } from "./support/fixtures";

test("the access history tells a visit made offline from a background download", async ({
  server,
  openApp,
}) => {
  // Accepting the invite counts as a visit, so it happens on an earlier day.
  server.clock.advanceTime(-2 * DAY_MS);
  const { owner, child, goal } = await createFamily(server);
  const therapist = await addMember(server, owner, child.id, { displayName: "Theo" });
  await createChild(therapist, { firstName: "Other" });
  server.clock.resetTime();
  const therapistPage = await openApp(therapist);
  await waitForCachedText(therapistPage, therapist.id, goal.title);
  const ownerPage = await openApp(owner, { locale: "es-MX", viewport: { width: 320, height: 640 } });
  await openChild(ownerPage, child.firstName, "Historial de accesos");
  await expect(getText(ownerPage, /por la app de: Theo/)).toBeVisible();
  await expect(getText(ownerPage, /Theo abrió el expediente/)).toHaveCount(1);
  await expectAccessible(ownerPage, "access-history-download");

  await therapistPage.context().setOffline(true);
  await openChild(therapistPage, child.firstName);
  await goBack(therapistPage);
  await Promise.all([
    therapistPage.waitForResponse("**/openings"),
    therapistPage.context().setOffline(false),
  ]);

  await ownerPage.reload();
  await openChild(ownerPage, child.firstName, "Historial de accesos");
  await expect(getText(ownerPage, /Theo abrió el expediente/)).toHaveCount(2);
  await expect(getText(ownerPage, /por la app de: Theo/)).toHaveCount(0);
});
