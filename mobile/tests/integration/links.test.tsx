import { launchApp, pressText, relaunchApp, runServerCommand, signIn } from "../support/phoneApp";
import { buildAppLink, normalizeCode } from "@inchstones/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { findMailedCode } from "../../../dev/mailedCode";
import { nativeState } from "../support/nativeState";

/** The link that the page behind the latest mail to `email` opens. */
async function readAppLink(kind: "invite" | "sign-in", email: string) {
  const { text } = (await runServerCommand("readMail", email)).at(-1);
  expect(text).toContain(`/open/${kind}`);
  return buildAppLink(kind, normalizeCode(findMailedCode(text)));
}

async function inviteNewUser() {
  const { owner, child } = await runServerCommand("createFamily");
  const invitee = await runServerCommand("signUp");
  const invite = {
    childId: child.id,
    role: "caregiver",
    access: "viewer",
    areaScope: [],
    email: invitee.email,
  };
  await runServerCommand("sendRequest", owner, "post", "/invites", invite);
  return { invitee, url: await readAppLink("invite", invitee.email) };
}

async function openLinkWhileSignedIn(user, url: string) {
  launchApp();
  await signIn(user);
  await screen.findByText("Add a child or accept an invite");
  act(() => DeviceEventEmitter.emit("url", { url }));
}

test("an invite link opens its invite in the running app", async () => {
  const { invitee, url } = await inviteNewUser();

  await openLinkWhileSignedIn(invitee, url);

  expect(await screen.findByText("Join Robin's circle")).toBeOnTheScreen();
});

test("an invite link that launched the app survives a restart before sign-in", async () => {
  const { invitee, url } = await inviteNewUser();
  nativeState.initialUrl = url;
  launchApp();
  await waitFor(() => expect(nativeState.keychain.has("pendingInviteCode")).toBe(true));

  await relaunchApp();
  await signIn(invitee);

  expect(await screen.findByText("Join Robin's circle")).toBeOnTheScreen();
});

test("a link with an unknown code says so", async () => {
  await openLinkWhileSignedIn(await runServerCommand("signUp"), buildAppLink("invite", "ABCD2345"));

  expect(await screen.findByText(/couldn't find an invite/)).toBeOnTheScreen();
});

test("a sign-in link signs in after the app was closed", async () => {
  const { email } = await runServerCommand("signUp");
  await runServerCommand("sendRequest", {}, "post", "/auth/email-link", { email });
  nativeState.initialUrl = await readAppLink("sign-in", email);

  launchApp();
  await screen.findByText("Sign in by email");
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  await pressText("Continue");

  expect(await screen.findByText(/^Hello, Test Parent|^Add a child or accept/)).toBeOnTheScreen();
});
