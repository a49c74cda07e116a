import { listServerSessions, openChildHome, pressButton, pressText } from "../support/phoneApp";
import { screen, waitFor } from "@testing-library/react-native";
import { requireHttpsUrl } from "../../src/api/serverUrl";

/** A string directly inside a View renders in a browser but is an error on a phone. */
function listBareStrings() {
  return screen
    .UNSAFE_getAllByType("View")
    .flatMap((view) => view.children.filter((child) => typeof child === "string"));
}

test.each(["http://api.inchstones.example", undefined])(
  "the release entry refuses the server address %s",
  (url) => {
    expect(() => requireHttpsUrl(url)).toThrow("must be an https URL");
  },
);

test.each([
  ["Goals", "Moving and using hands · Motor"],
  ["Sessions", "Practised at the table."],
  ["Progress", "25% of target"],
  ["Board", "Welcome to the board"],
  ["Circle", "Circle owner"],
  ["Organisation", "Roster"],
  ["Account", "Sign out"],
])("the phone entry opens %s", async (destination, expectedText) => {
  await openChildHome();

  await pressText(destination);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(listBareStrings()).toEqual([]);
});

test("the phone entry opens Export from More", async () => {
  await openChildHome();

  await pressButton("More");
  await pressText("Export");

  expect(await screen.findByText("Export CSV")).toBeOnTheScreen();
  expect(listBareStrings()).toEqual([]);
});

test("a session logged on the phone entry reaches the server", async () => {
  const family = await openChildHome();
  await pressText("Log session");

  await pressText("Independent");
  await pressText("Missed");
  await pressText("Good");
  await pressText("Save session");

  expect(await screen.findByText(/^1 of 2 independent · 0/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await listServerSessions(family))[0].entries).toMatchObject([
      { value: 50, trials: { independent: 1, prompted: 0, missed: 1 } },
    ]),
  );
});
