import { findMailedCode } from "../../dev/mailedCode";
import {
  addMember,
  createClient,
  createFamily,
  generateEmail,
  signUp,
  TEST_PASSWORD,
} from "../../test/support/api";
import { describeWithEachStore } from "./support/servers";

const SPANISH = { "Accept-Language": "es-MX" };

describeWithEachStore("the language of mail", (server) => {
  async function readLastMail(email: string) {
    return (await server.readMail(email)).at(-1);
  }

  async function sendSpanishInvite(email: string) {
    const { owner, child } = await createFamily(server);
    const invite = { childId: child.id, email, role: "caregiver", access: "viewer", areaScope: [] };
    await owner.post("/invites", invite).set(SPANISH).expect(201);
    return readLastMail(email);
  }

  test("starts as that of the sign-up request", async () => {
    const input = { email: generateEmail(), password: TEST_PASSWORD, displayName: "Rosa", isAdult: true };

    const { body } = await createClient(server).post("/auth/signup", input).set(SPANISH).expect(201);

    expect(body.user.locale).toBe("es");
    expect((await readLastMail(input.email)).subject).toBe("Confirma tu correo para Inchstones");
  });

  test("is the recipient's choice, whoever causes the mail", async () => {
    const { owner, child } = await createFamily(server);
    await owner.patch("/account", { locale: "es" }).expect(200);

    await addMember(server, owner, child.id);

    expect((await readLastMail(owner.email)).text).toContain("que se unió como terapeuta.");
  });

  test("survives a change of name", async () => {
    const user = await signUp(server);
    await user.patch("/account", { locale: "es" }).expect(200);

    const { body } = await user.patch("/account", { displayName: "Rosa" }).expect(200);

    expect(body.user.locale).toBe("es");
  });

  test("cannot be an unsupported one", async () => {
    const user = await signUp(server);

    await user.patch("/account", { locale: "fr" }).expect(400);
  });

  test("is the sender's for an address without an account", async () => {
    const mail = await sendSpanishInvite(generateEmail());

    expect(mail.subject).toBe("Tienes una invitación a Inchstones");
    expect(findMailedCode(mail.text)).toBeTruthy();
  });

  test("is not the sender's for an address with an account", async () => {
    const invitee = await signUp(server);

    expect((await sendSpanishInvite(invitee.email)).subject).toBe("You have an invite to Inchstones");
  });
});
