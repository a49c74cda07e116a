import type { Credentials, PasswordChangeInput } from "@inchstones/core";
import { createServerClient } from "../api/client";
import { useAccount } from "../auth/AccountProvider";
import { useDevice } from "../device/DeviceContext";

/** Returns a function that sets a password with the token of a fresh email link, and then signs in with it. */
export function usePasswordReset({ token }: Credentials): (body: PasswordChangeInput) => Promise<void> {
  const { apiUrl, httpAdapter } = useDevice();
  const { signIn } = useAccount();
  return async (body) => {
    const { user } = await createServerClient({ apiUrl, httpAdapter, token }).callEndpoint("changePassword", {
      body,
    });
    await signIn({ token, user });
  };
}
