import { holdRestoredAccess } from "../../backend/src/models/restoredAccess";
import { runPoolTransaction } from "../../backend/src/models/transaction";
import { addMember, createFamily } from "../support/api";
import { createAssignedFamily } from "../support/orgs";
import { signInAgain } from "../support/restore";
import { expectAccessible } from "./support/accessibility";
import { getButton, getText, openChild, openTab, pressButton, signIn } from "./support/actions";
import { waitForCachedText } from "./support/deviceStorage";
import { expect, test } from "./support/fixtures";
import { logSessionThroughForm } from "./support/logSession";
import type { AcceptanceServer } from "./support/server";

const NOTE = "Logged while the server was down";

function simulateRestore({ pool }: AcceptanceServer) {
  return runPoolTransaction(pool, (client) => holdRestoredAccess(client, "2026-03-14"));
}

test("after a restore the owner confirms the circle, and a member's unsent session goes through", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const therapist = await addMember(server, owner, child.id, { displayName: "Theo" });
  await addMember(server, owner, child.id, { displayName: "Casey", role: "caregiver", access: "viewer" });
  const therapistPage = await openApp(therapist);
  await waitForCachedText(therapistPage, therapist.id, goal.title);
  await therapistPage.context().setOffline(true);
  await openChild(therapistPage, child.firstName);
  await logSessionThroughForm(therapistPage, { whatHappened: NOTE });

  await simulateRestore(server);
  await therapistPage.context().setOffline(false);
  await signIn(therapistPage, therapist);
  await expect(getText(therapistPage, "Waiting to be confirmed")).toBeVisible();
  await expectAccessible(therapistPage, "hold-member");

  const ownerPage = await openApp(owner);
  await openChild(ownerPage, child.firstName);
  await expect(getText(ownerPage, /backup made on .*14.*2026/)).toBeVisible();
  await expectAccessible(ownerPage, "hold-home");
  await pressButton(ownerPage, "Check the circle");
  await ownerPage.getByRole("checkbox", { name: "Theo" }).click();
  await expectAccessible(ownerPage, "hold-circle");
  await pressButton(ownerPage, "Confirm circle");
  await expect(getText(ownerPage, /You haven't ticked Casey/)).toBeVisible();
  await pressButton(ownerPage, "Remove and confirm");
  await expect(getButton(ownerPage, /^Theo Therapist/)).toBeVisible();
  await expect(getText(ownerPage, "Casey")).toBeHidden();

  await therapistPage.reload();
  await signInAgain(server, owner);
  await expect
    .poll(async () => (await owner.get(`/children/${child.id}/session-details`)).body.sessions)
    .toMatchObject([{ whatHappened: NOTE }]);
});

test("after a restore the admin confirms the roster", async ({ server, openApp }) => {
  const { admin, therapist } = await createAssignedFamily(server);
  await simulateRestore(server);
  const page = await openApp(admin);
  await openTab(page, "Organisation");

  await page.getByRole("checkbox", { name: therapist.displayName }).click();
  await expectAccessible(page, "hold-roster");
  await pressButton(page, "Confirm roster");

  await expect(getButton(page, "Confirm roster")).toBeHidden();
  await pressButton(page, /^Roster/);
  await expect(getText(page, therapist.displayName)).toBeVisible();
});
