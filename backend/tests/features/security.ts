import {
  generateEmail,
  readMailedCode,
  readSuccessBody,
  signUp,
  TEST_PASSWORD,
} from "../../../test/support/api";
import { enableSecondFactor, generateAuthenticatorCode } from "../../../test/support/secondFactor";
import { OWNER, SIGNED_IN } from "../support/accessTable/accessCase";
import { signInOnAnotherDevice } from "../support/accounts";
import type { Feature } from "../support/features";

const PROOF = { password: TEST_PASSWORD };

async function buildFullProofCall({ server, users }, actor = "owner") {
  const user = users[actor];
  user.recoveryCodes ??= (await enableSecondFactor(user, server.clock.now())).recoveryCodes;
  return { body: { ...PROOF, secondFactorCode: user.recoveryCodes[0] } };
}

export const feature: Feature = {
  async addRecords({ server }) {
    await enableSecondFactor(await signUp(server), server.clock.now());
  },

  accessCases: [
    { endpoint: "listSignIns", allowed: SIGNED_IN },
    { endpoint: "getSecondFactor", allowed: SIGNED_IN },
    {
      endpoint: "endSignIn",
      allowed: OWNER,
      changes: "authTokens",
      async buildCall({ server, users }) {
        const device = await signInOnAnotherDevice(server, users.owner);
        return { params: { id: (await device.get("/account/sign-ins")).body.signIns[0].id } };
      },
    },
    {
      endpoint: "endOtherSignIns",
      allowed: SIGNED_IN,
      changes: "authTokens",
      async buildCall({ server, users }, actor = "owner") {
        await signInOnAnotherDevice(server, users[actor]);
        return {};
      },
    },
    {
      endpoint: "startSecondFactor",
      allowed: SIGNED_IN,
      changes: "secondFactors",
      buildCall: () => ({ body: PROOF }),
    },
    {
      endpoint: "confirmSecondFactor",
      allowed: SIGNED_IN,
      changes: "secondFactors",
      altersScenario: true,
      async buildCall({ server, users }, actor = "owner") {
        const { secret } = await readSuccessBody(users[actor].post("/account/second-factor", PROOF));
        return { body: { code: generateAuthenticatorCode(secret, server.clock.now()) } };
      },
    },
    {
      endpoint: "replaceRecoveryCodes",
      allowed: SIGNED_IN,
      changes: "secondFactors",
      altersScenario: true,
      buildCall: buildFullProofCall,
    },
    {
      endpoint: "removeSecondFactor",
      allowed: SIGNED_IN,
      changes: "secondFactors",
      altersScenario: true,
      buildCall: buildFullProofCall,
    },
    {
      endpoint: "requestAddressChange",
      allowed: SIGNED_IN,
      changes: "emailCodes",
      buildCall: () => ({ body: { ...PROOF, email: generateEmail() } }),
    },
    {
      endpoint: "confirmAddressChange",
      allowed: SIGNED_IN,
      changes: "users",
      altersScenario: true,
      async buildCall({ server, users }, actor = "owner") {
        const email = generateEmail();
        await readSuccessBody(users[actor].post("/account/email", { ...PROOF, email }));
        return { body: { code: await readMailedCode(server, email) } };
      },
    },
  ],
};
