import { readFile } from "node:fs/promises";
import { ABOUT_ME_LIMITS, ALERT_FIELDS, LIMITS, TOPIC_FIELDS } from "@inchstones/core";
import { range } from "es-toolkit";
import { renderPdf } from "../../dev/pdfRenderer";
import { hasRoomForNotes, renderAboutMeHtml } from "../../mobile/src/screens/aboutMe/aboutMeHtml";
import { addMember, createChild, createGoal, signUp } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { getButton, getInput, getText, goBack, openChild, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

const ALLERGY = "Peanuts. The auto-injector is in the front pocket of the red bag.";

function countPages(pdf: Buffer) {
  return pdf.toString("latin1").match(/\/Type \/Page\b/g)?.length;
}

test("a parent writes and shares the page, and a therapist has its alerts offline", async ({
  server,
  openApp,
}) => {
  const owner = await signUp(server);
  const child = await createChild(owner, {
    firstName: "Robin",
    dob: "2022-04-12",
    notes: "Naps after lunch.",
  });
  await createGoal(owner, child.id);
  const page = await openApp(owner);
  await page.route("**/pdf", async (route) =>
    route.fulfill({ body: await renderPdf(route.request().postDataJSON()) }),
  );
  await openChild(page, "Robin", "More");
  await pressButton(page, "About me");

  await pressButton(page, "Write the page");
  await getInput(page, "Allergies").fill(ALLERGY);
  await getInput(page, "Running off").fill("Hold hands near roads.");
  await expectAccessible(page, "about-me-editor");
  await getInput(page, "What calms me").fill("Counting down from five.");
  await pressButton(page, "Add someone to call");
  await getInput(page, "Contact 1: name").fill("Mum");
  await getInput(page, "Contact 1: phone number").fill("07700 900123");
  await pressButton(page, "Save changes");
  await expect(getText(page, "Naps after lunch.")).toBeVisible();
  await expectAccessible(page, "about-me");
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, "Share as PDF")]);
  expect(download.suggestedFilename()).toBe("inchstones-Robin-about-me.pdf");
  expect(countPages(await readFile(await download.path()))).toBe(1);

  const therapistPage = await openApp(await addMember(server, owner, child.id, { areaScope: ["motor"] }));
  await openChild(therapistPage, "Robin");
  await expect(getButton(therapistPage, /Allergies: Peanuts/)).toBeInViewport();
  await expectAccessible(therapistPage, "safety-alerts-home");
  await therapistPage.context().setOffline(true);
  await pressButton(therapistPage, "Log session");
  await pressButton(therapistPage, /Allergies: Peanuts/);
  await expect(therapistPage.getByRole("dialog").getByText(ALLERGY)).toBeVisible();
  await expectAccessible(therapistPage, "safety-alerts-sheet");
  await pressButton(therapistPage, "Close");
  await goBack(therapistPage);
  await pressButton(therapistPage, "More");
  await pressButton(therapistPage, "About me");
  await expect(getText(therapistPage, "Counting down from five.")).toBeVisible();
});

/** Every field filled to `share` of its limit, with the child's notes if the app would include them. */
function renderFilledPage(sample: string, share: number) {
  const buildText = (limit: number) => sample.repeat(limit).slice(0, Math.ceil(share * limit));
  const { alert, topic, contacts, contactName, phone } = ABOUT_ME_LIMITS;
  const page = {
    ...Object.fromEntries(ALERT_FIELDS.map((field) => [field, buildText(alert)])),
    ...Object.fromEntries(TOPIC_FIELDS.map((field) => [field, buildText(topic)])),
    contacts: range(contacts).map(() => ({ name: buildText(contactName), phone: "0".repeat(phone) })),
    updatedAt: "2026-03-02T14:00:00Z",
  };
  const child = { firstName: buildText(LIMITS.name), dob: "2022-04-12", timeZone: "UTC" };
  return renderAboutMeHtml({
    child,
    page,
    notes: hasRoomForNotes({ child, page, notes: sample }) ? sample : "",
  });
}

test("the fullest page of each type size prints on one sheet", async ({ page }) => {
  for (const sample of ["Some warm words ", "SOME WARM WORDS ", "喜欢火车"]) {
    const documents = range(1, 101).map((percent) => renderFilledPage(sample, percent / 100));
    const fullestBySize = new Map(documents.map((html) => [/font-size: ([\d.]+pt)/.exec(html)?.[1], html]));
    for (const [size, html] of fullestBySize) {
      await page.setContent(html);
      for (const format of ["A4", "Letter"])
        expect.soft(countPages(await page.pdf({ format })), `${sample} at ${size} on ${format}`).toBe(1);
    }
  }
});
