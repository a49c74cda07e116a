import { launchApp, pressText, runServerCommand, signIn } from "../support/phoneApp";
import { buildAppLink } from "@inchstones/core";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { isSystemUiOpen, runWithSystemUi } from "../../src/device/systemUi";
import { nativeState } from "../support/nativeState";

async function openScanner() {
  const user = await runServerCommand("signUp");
  launchApp();
  await signIn(user);
  await pressText("Accept invite");
  await pressText("Scan a QR code");
}

async function scanCode(data: string) {
  fireEvent(await screen.findByTestId("camera"), "barcodeScanned", { nativeEvent: { type: "qr", data } });
}

test("a scanned invite opens", async () => {
  const { owner, child } = await runServerCommand("createFamily");
  const { invite } = await runServerCommand("sendRequest", owner, "post", "/invites", {
    childId: child.id,
    role: "caregiver",
    access: "viewer",
    areaScope: [],
  });
  await openScanner();

  await scanCode(buildAppLink("invite", invite.code));

  expect(await screen.findByText("Join Robin's circle")).toBeOnTheScreen();
});

test("a denied camera offers to type the code", async () => {
  nativeState.promptAnswer = "denied";

  await openScanner();

  expect(await screen.findByText("Type the code")).toBeOnTheScreen();
});

test("a camera that fails to start offers to type the code", async () => {
  await openScanner();

  fireEvent(await screen.findByTestId("camera"), "mountError", { nativeEvent: { message: "Camera in use" } });

  expect(await screen.findByText("Type the code")).toBeOnTheScreen();
});

test("a camera whose activity was destroyed no longer counts as open", async () => {
  launchApp();
  await screen.findByLabelText("Email");
  void runWithSystemUi(() => new Promise(() => {}));

  screen.unmount();

  await waitFor(() => expect(isSystemUiOpen()).toBe(false));
});
