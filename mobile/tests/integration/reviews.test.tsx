import {
  network,
  openChildHome,
  pressButton,
  pressText,
  runServerCommand,
  sendToServer,
} from "../support/phoneApp";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import printModule from "expo-print/build/ExponentPrint";
import sharingModule from "expo-sharing/build/SharingNativeModule";

const FAMILY_LABEL = "In the family's words";

async function openNewReview() {
  const family = await openChildHome();
  await pressButton("More");
  await pressText("Reviews");
  await pressButton("Start a review");
  return family;
}

async function typeFamilyComment(text: string) {
  await pressButton(/(Write|Edit) your part/);
  fireEvent.changeText(await screen.findByLabelText(FAMILY_LABEL), text);
}

test("an issued review reaches the share sheet as a PDF under the child's name", async () => {
  printModule.printToFileAsync = async ({ html }) => {
    const file = new File(Paths.cache, "rendered.pdf");
    file.write(html);
    return { uri: file.uri };
  };
  await openNewReview();
  await pressButton("Start and ask the team");
  await typeFamilyComment("Mornings are calmer.");
  await pressButton("Save your part");
  await pressButton("Issue");
  await pressButton("Issue review");
  await screen.findByText(/Issued on/);

  await pressButton("Share as PDF");

  await waitFor(() =>
    expect(sharingModule.shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Robin.*review\.pdf$/i), {
      mimeType: "application/pdf",
    }),
  );
  expect(await new File(sharingModule.shareAsync.mock.lastCall[0]).text()).toContain("Mornings are calmer.");
});

test("a comment form shows what was typed for the same review in another tab", async () => {
  await openNewReview();
  await pressButton("Start and ask the team");
  await typeFamilyComment("First");
  await pressText("Today");
  await pressText(/part of a review/);
  await typeFamilyComment("First and second");

  await pressText("Children");

  await waitFor(() => expect(screen.getByLabelText(FAMILY_LABEL)).toHaveDisplayValue("First and second"));
});

test("a review that is changed after a lost response replaces the first one", async () => {
  const { owner, child } = await openNewReview();
  network.transport = async (request) => {
    const response = await sendToServer(request);
    if (request.method === "post") throw new Error("The response was lost");
    return response;
  };
  await pressButton("Start and ask the team");
  await screen.findByRole("alert");
  network.transport = sendToServer;

  await pressText("Only some areas");
  await pressText("Talking and understanding");
  await pressButton("Start and ask the team");

  await screen.findByText("Write your part");
  const { reviews } = await runServerCommand("sendRequest", owner, "get", `/children/${child.id}/reviews`);
  expect(reviews).toMatchObject([{ areaKeys: ["communication"] }]);
});
