import { emailField } from "@inchstones/core";
import { z } from "zod";
import { createPostgresStore } from "../models/store";
import type { UserRecord } from "../models/tables/accounts";
import { systemClock } from "../ports/clock";
import { hashEmail } from "../services/accounts/emailCodeService";
import { deleteSecondFactor } from "../services/accounts/secondFactorService";
import { revokeUserTokens } from "../services/accounts/tokenService";
import type { ServiceContext } from "../services/context";
import type { Command, CommandContext } from "./command";
import { repeatHandover } from "./handover";

/** Runs `work` under the row lock of the account that has confirmed `typedEmail`. */
async function changeAccount(
  { connectDatabase, readSettings }: CommandContext,
  typedEmail: string | undefined,
  work: (transaction: Pick<ServiceContext, "store" | "clock">, user: UserRecord) => Promise<void>,
): Promise<void> {
  const { client, cipher } = await connectDatabase();
  const emailHash = hashEmail(
    { indexKey: readSettings().INDEX_KEY },
    emailField.safeParse(typedEmail).data ?? "",
  );
  await createPostgresStore(client, cipher).runTransaction(async (store) => {
    const user = await store.users.lockUserByEmailHash(emailHash);
    if (!user?.emailConfirmedAt) throw new Error("No account has confirmed that email.");
    await work({ store, clock: systemClock }, user);
  });
}

export const accountCommands: Command[] = [
  {
    name: "reset-second-factor",
    parameters: ["email"],
    summary: "Turn off an account's second factor, end its sign-ins and mail it. First check who is asking.",
    async run(context, [email]) {
      await changeAccount(context, email, async (transaction, user) => {
        if (!user.hasSecondFactor) throw new Error("That account has no second factor.");
        await deleteSecondFactor(transaction, user);
        await revokeUserTokens(transaction, user.id, { getReason: () => "second-factor-changed" });
      });
      context.printLine("The second factor is off, and every sign-in of that account has ended.");
    },
  },
  {
    name: "repeat-handover",
    parameters: ["circle-reference", "email"],
    summary: "Make a parent the owner again, after a restore undid a handover. First check who is asking.",
    async run(context, [reference, email]) {
      await changeAccount(context, email, async ({ store }, user) => {
        const childId = z.uuid().safeParse(reference).data;
        const membership = childId && (await store.memberships.findMembership(childId, user.id));
        if (!membership || membership.role !== "parent" || user.deletionRequestedAt)
          throw new Error(
            "That account is not a parent in that circle, already owns it, or is being deleted.",
          );
        await repeatHandover(store, membership.childId, user.id);
      });
      context.printLine("That account owns the circle, and the former owner is a parent in it.");
    },
  },
  {
    name: "end-sign-ins",
    parameters: ["email"],
    summary: "End every sign-in of one account.",
    async run(context, [email]) {
      await changeAccount(context, email, (transaction, user) =>
        revokeUserTokens(transaction, user.id, { getReason: () => "ended-elsewhere" }),
      );
      context.printLine("Every sign-in of that account has ended.");
    },
  },
  {
    name: "end-all-sign-ins",
    parameters: [],
    summary: "End every sign-in of every account. Unsent work stays on the phones.",
    async run({ connectDatabase, printLine }) {
      const { client, cipher } = await connectDatabase();
      printLine(`Sign-ins ended: ${await createPostgresStore(client, cipher).authTokens.deleteAllTokens()}.`);
    },
  },
];
