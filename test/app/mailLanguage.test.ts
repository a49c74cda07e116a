import { readSuccessBody, signUp } from "../support/api";
import { loseRequest, sendOverHttp, setUpPhones } from "./offline/support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();

async function readMailLanguage(user) {
  return (await readSuccessBody(user.get("/account"))).user.locale;
}

test("a phone's language becomes the language of the account's mail", async () => {
  const user = await signUp(server);
  const phone = await signInOnNewPhone(user);

  await phone.getAccount().syncLanguage("es");

  expect(await readMailLanguage(user)).toBe("es");
});

test("a launch does not overwrite the language that another phone has set", async () => {
  const user = await signUp(server);
  const spanishPhone = await signInOnNewPhone(user);
  await spanishPhone.getAccount().syncLanguage("es");
  const englishPhone = await signInOnNewPhone(user);
  await englishPhone.getAccount().syncLanguage("en");

  await spanishPhone.restartApp();
  await spanishPhone.getAccount().refreshUser();
  await spanishPhone.getAccount().syncLanguage("es");

  expect(await readMailLanguage(user)).toBe("en");
});

test("the later of two overlapping changes wins", async () => {
  const user = await signUp(server);
  const { syncLanguage } = (await signInOnNewPhone(user)).getAccount();

  await Promise.all([syncLanguage("es"), syncLanguage("en")]);

  expect(await readMailLanguage(user)).toBe("en");
});

test("a change whose request was lost is sent at the next attempt", async () => {
  const user = await signUp(server);
  const phone = await signInOnNewPhone(user);
  phone.network.transport = loseRequest;
  await expect(phone.getAccount().syncLanguage("es")).rejects.toMatchObject({ code: "network" });

  phone.network.transport = sendOverHttp;
  await phone.getAccount().syncLanguage("es");

  expect(await readMailLanguage(user)).toBe("es");
});
