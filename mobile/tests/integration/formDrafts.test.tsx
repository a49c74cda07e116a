import {
  launchApp,
  network,
  openChildHome,
  pressButton,
  pressText,
  relaunchApp,
  runServerCommand,
  sendToServer,
  signIn,
} from "../support/phoneApp";
import { DAY_MS, PURGE_DELAY_DAYS } from "@inchstones/core";
import { screen } from "@testing-library/react-native";
import { openUnsentWork, typeDraft, waitForDraftCount } from "../support/drafts";

afterEach(() => runServerCommand("resetTime"));

async function openGoalForm() {
  await pressButton(/^Goals/);
  await pressButton("Add goal");
}

async function openGoalEditor(title: string) {
  await pressText(title);
  await pressButton("Edit goal");
}

async function openDetailsForm() {
  await pressButton("More");
  await pressText("Edit details");
}

async function openPostEditor() {
  await pressButton(/^Board/);
  await pressButton(/^More options for post/);
  await pressButton("Edit post");
}

test.each([
  { label: "Description (optional)", openForm: openGoalForm },
  { label: "Your post", openForm: openPostEditor },
])("the text in '$label' outlasts a restart", async ({ label, openForm }) => {
  await openChildHome();
  await openForm();
  await typeDraft(label, "Half written");

  await relaunchApp();
  await openForm();

  expect(await screen.findByLabelText(label)).toHaveDisplayValue("Half written");
});

test("a restored edit asks before it replaces a newer text", async () => {
  const { owner, child } = await openChildHome();
  await openDetailsForm();
  await typeDraft("Notes (optional)", "Loves trains");
  await runServerCommand("sendRequest", owner, "patch", `/children/${child.id}`, {
    firstName: "Robyn",
    notes: "Allergy: peanuts",
  });
  await relaunchApp();
  await screen.findByRole("heading", { name: "Robyn" });
  await openDetailsForm();

  await pressButton("Save changes");

  expect(await screen.findByText("Allergy: peanuts")).toBeOnTheScreen();
});

test("a restored target is not saved under a newer measure", async () => {
  const { owner, child } = await openChildHome();
  const { goal } = await runServerCommand("sendRequest", owner, "post", `/children/${child.id}/goals`, {
    areaKey: "motor",
    title: "Towers",
    measureType: "percent",
    baseline: 20,
    target: 80,
  });
  await relaunchApp();
  await openGoalEditor(goal.title);
  await typeDraft("Target", "90");
  await runServerCommand("sendRequest", owner, "patch", `/goals/${goal.id}`, {
    title: "Blocks",
    measureType: "count",
    baseline: 2,
    target: 5,
  });
  await relaunchApp();
  await openGoalEditor("Blocks");

  await pressButton("Save goal");

  expect(await screen.findByText(/Percent\sBaseline 20% · Target 90%/)).toBeOnTheScreen();
});

test("discarding the changes on the way back removes the draft", async () => {
  await openChildHome();
  await openGoalForm();
  await typeDraft("Title", "Half written");

  await pressButton("Go back");
  await pressButton("Discard");

  await waitForDraftCount(0);
});

async function expectCopyOnly() {
  await relaunchApp();
  await openUnsentWork();
  await screen.findByText(/^You can't make this change at the moment/);
  expect(screen.getByText("Loves trains")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Continue/ })).toBeNull();
}

describe("the draft of a child's details", () => {
  let family;

  beforeEach(async () => {
    family = await openChildHome();
    await openDetailsForm();
    await typeDraft("Notes (optional)", "Loves trains");
  });

  test("can only be copied once the circle is handed over", async () => {
    const { owner, child } = family;
    const parent = await runServerCommand("addParent", owner, child.id);

    await runServerCommand("sendRequest", owner, "post", `/children/${child.id}/owner`, {
      membershipId: parent.membershipId,
    });

    await expectCopyOnly();
  });

  test("can be continued again once the deleted child is restored", async () => {
    const { owner, child } = family;
    await runServerCommand("sendRequest", owner, "delete", `/children/${child.id}`);
    await expectCopyOnly();

    await runServerCommand("sendRequest", owner, "post", `/children/${child.id}/restore`);
    await relaunchApp();
    await openUnsentWork();
    await pressButton(/^Continue/);

    expect(await screen.findByLabelText("Notes (optional)")).toHaveDisplayValue("Loves trains");
  });

  test("can still be copied once the deleted child is purged", async () => {
    await runServerCommand("sendRequest", family.owner, "delete", `/children/${family.child.id}`);

    await runServerCommand("advanceTime", (PURGE_DELAY_DAYS + 1) * DAY_MS);
    await runServerCommand("purgeExpiredData");

    await expectCopyOnly();
  });
});

describe("a member's draft of a goal can only be copied", () => {
  let family, parent;

  beforeEach(async () => {
    family = await runServerCommand("createFamily");
    parent = await runServerCommand("addParent", family.owner, family.child.id);
    launchApp();
    await signIn(parent);
    await pressText("Robin");
    await openGoalForm();
    await typeDraft("Description (optional)", "Loves trains");
  });

  test("after their end date", async () => {
    const path = `/children/${family.child.id}/members/${parent.membershipId}`;
    const endsOn = new Date().toISOString().slice(0, 10);
    await runServerCommand("sendRequest", family.owner, "patch", path, { endsOn });

    await runServerCommand("advanceTime", DAY_MS);

    await expectCopyOnly();
  });

  test("while a restore holds their access", async () => {
    await runServerCommand("holdMember", parent);

    await expectCopyOnly();
  });
});

describe("a new practice that is restored after a lost response", () => {
  let family;

  async function openPracticeForm() {
    await pressText("Stack five blocks");
    await pressText("Add a home practice");
  }

  async function saveAndListTitles() {
    await pressButton("Save practice");
    await waitForDraftCount(0);
    const path = `/children/${family.child.id}/practices`;
    const { practices } = await runServerCommand("sendRequest", family.owner, "get", path);
    return practices.map(({ title }) => title).sort();
  }

  beforeEach(async () => {
    family = await openChildHome();
    await openPracticeForm();
    await typeDraft("What to practise", "Cups");
    network.transport = async (request) => {
      const response = await sendToServer(request);
      if (request.method === "post") throw new Error("The response was lost");
      return response;
    };
    await pressButton("Save practice");
    await screen.findByText("Retry");
    network.transport = sendToServer;
    await relaunchApp();
    await openPracticeForm();
  });

  test("is stored once", async () => {
    expect(await saveAndListTitles()).toEqual(["Cups"]);
  });

  test("says that it was saved", async () => {
    expect(await screen.findByText(/^This draft was already saved/)).toBeOnTheScreen();
  });

  test("does not replace the first if it is rewritten", async () => {
    await typeDraft("What to practise", "Rings");

    expect(await saveAndListTitles()).toEqual(["Cups", "Rings"]);
  });
});
