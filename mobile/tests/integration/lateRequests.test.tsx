import { network, openChildHome, pressButton, pressText, sendToServer } from "../support/phoneApp";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";

/**
 * Submits the open form with `firstText`, whose POST to `path` stalls, and then with `correctedText`.
 * Delivers the stalled request once the form has closed, and resolves to the record in its response.
 */
async function correctStalledForm({
  path,
  inputLabel,
  submitLabel,
  firstText = "Typo",
  correctedText = "Corrected",
}) {
  let stalledRequest;
  network.transport = async (request) => {
    if (stalledRequest || request.method !== "post" || !request.url.endsWith(path))
      return sendToServer(request);
    stalledRequest = request;
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, request);
  };

  fireEvent.changeText(await screen.findByLabelText(inputLabel), firstText);
  await pressButton(submitLabel);
  await waitFor(() => expect(stalledRequest).toBeDefined());
  fireEvent.changeText(screen.getByLabelText(inputLabel), correctedText);
  await pressButton(submitLabel);
  await waitFor(() => expect(screen.queryAllByLabelText(inputLabel).length).toBe(0));

  return JSON.parse((await sendToServer(stalledRequest)).data);
}

describe("a first save that arrives late does not undo a corrected", () => {
  beforeEach(openChildHome);

  test("child", async () => {
    await pressButton("Go back");
    await pressText("Add a child");

    const { child } = await correctStalledForm({
      path: "/children",
      inputLabel: "First name",
      submitLabel: "Save child",
    });

    expect(child.firstName).toBe("Corrected");
  });

  test("organisation", async () => {
    await pressText("Account");
    await pressText("Create an organisation");

    const { org } = await correctStalledForm({
      path: "/orgs",
      inputLabel: "Organisation name",
      submitLabel: "Create organisation",
    });

    expect(org.name).toBe("Corrected");
  });

  test("practice", async () => {
    await pressText("Stack five blocks");
    await pressText("Add a home practice");

    const { practice } = await correctStalledForm({
      path: "/practices",
      inputLabel: "What to practise",
      submitLabel: "Save practice",
    });

    expect(practice.title).toBe("Corrected");
  });

  test("invite", async () => {
    await pressText("Organisation");
    await pressText("Roster");
    await pressText("Invite");

    const { invite } = await correctStalledForm({
      path: "/invites",
      inputLabel: "Their email",
      submitLabel: "Send invite",
      firstText: "typo@example.com",
      correctedText: "corrected@example.com",
    });

    expect(invite.email).toBe("corrected@example.com");
  });
});
