import { act, renderHook } from "@testing-library/react-native";
import { useAccount } from "../src/auth/AccountProvider";
import { PendingLinkProvider, usePendingLinks } from "../src/auth/PendingLinkProvider";
import { DeviceContext } from "../src/device/DeviceContext";

jest.mock("../src/auth/AccountProvider", () => ({ useAccount: jest.fn() }));

const CODE = "ABCD2345";

async function openLink(kind: string, { isSignedIn }) {
  jest
    .mocked(useAccount)
    .mockReturnValue({ credentials: isSignedIn ? { token: "token", user: { emailConfirmed: true } } : null });
  const device = {
    secrets: { getItem: async () => null, setItem: jest.fn(async () => {}) },
    subscribeToLinks: jest.fn(() => () => {}),
  };
  const { result } = renderHook(usePendingLinks, {
    wrapper: ({ children }) => (
      <DeviceContext value={device}>
        <PendingLinkProvider>{children}</PendingLinkProvider>
      </DeviceContext>
    ),
  });
  await act(async () => device.subscribeToLinks.mock.lastCall[0](`inchstones://${kind}?code=${CODE}`));
  return { codes: result.current.codes, storeSecret: device.secrets.setItem };
}

test("a sign-in link opened while signed out is offered to the sign-in screen", async () => {
  const { codes } = await openLink("sign-in", { isSignedIn: false });

  expect(codes).toEqual({ "sign-in": CODE });
});

test("a sign-in link opened while signed in is not kept for after sign-out", async () => {
  const { codes } = await openLink("sign-in", { isSignedIn: true });

  expect(codes).toEqual({});
});

test.each([
  { isSignedIn: false, expectedWriteCount: 1 },
  { isSignedIn: true, expectedWriteCount: 0 },
])(
  "an invite code is stored only while signed out (isSignedIn: $isSignedIn)",
  async ({ isSignedIn, expectedWriteCount }) => {
    const { storeSecret } = await openLink("invite", { isSignedIn });

    expect(storeSecret).toHaveBeenCalledTimes(expectedWriteCount);
  },
);
