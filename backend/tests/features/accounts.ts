import { signUp, TEST_PASSWORD } from "../../../test/support/api";
import { postEmailLink, signInOnAnotherDevice } from "../support/accounts";
import type { Feature } from "../support/features";

export const feature: Feature = {
  /** A revoked token and an unused email code. */
  async addRecords({ server }) {
    const user = await signUp(server);
    await signInOnAnotherDevice(server, user);
    await user
      .put("/account/password", { currentPassword: TEST_PASSWORD, newPassword: "a new password" })
      .expect(200);
    await postEmailLink(server, { email: user.email }).expect(202);
  },
};
