import { generateEmail, readMailedCode, signUp, TEST_PASSWORD } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import {
  chooseOption,
  getButton,
  getInput,
  getText,
  goBack,
  openTab,
  pressButton,
  signIn,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { chooseRating, tallyTrials } from "./support/logSession";

const SMALL_SPANISH_PHONE = { locale: "es-MX", viewport: { width: 320, height: 640 } };

test("a parent does the main job in Spanish on a 320-point screen", async ({ server, openApp }) => {
  test.slow();
  const email = generateEmail();
  const page = await openApp(undefined, SMALL_SPANISH_PHONE);

  await test.step("sign up", async () => {
    await expect(getButton(page, "¿Primera vez? Crea una cuenta")).toBeInViewport();
    await expectAccessible(page, "es-sign-in");
    await pressButton(page, "¿Primera vez? Crea una cuenta");
    await getInput(page, "Tu nombre").fill("Ana Ejemplo");
    await getInput(page, "Correo").fill(email);
    await getInput(page, "Contraseña").fill(TEST_PASSWORD);
    await page.getByRole("checkbox", { name: "Tengo 18 años o más" }).click();
    await expectAccessible(page, "es-sign-up");
    await pressButton(page, "Crear cuenta");
  });

  await test.step("add a child and confirm the address", async () => {
    await pressButton(page, "Añadir niño o niña");
    await getInput(page, "Nombre").fill("Lucía");
    await expectAccessible(page, "es-add-child");
    await pressButton(page, "Guardar");
    await getInput(page, "Código").fill(await readMailedCode(server, email));
    expect(await server.readMail(email)).toMatchObject([{ subject: "Confirma tu correo para Inchstones" }]);
    await expectAccessible(page, "es-confirm-email");
    await pressButton(page, "Confirmar");
  });

  await test.step("add a goal from an example, after a validation error", async () => {
    await pressButton(page, "Añadir el primer objetivo");
    await chooseOption(page, "Hablar y entender");
    await pressButton(page, "Empezar con un ejemplo");
    await pressButton(page, /Sigue una instrucción de dos pasos/);
    await getInput(page, "Punto de partida").fill("20");
    await getInput(page, "Meta").fill("180");
    await pressButton(page, "Guardar objetivo");
    await expect(getText(page, /^La meta .*100/)).toBeVisible();
    await expectAccessible(page, "es-goal-error");
    await getInput(page, "Meta").fill("80");
    await pressButton(page, "Guardar objetivo");
    await expect(getButton(page, /Sigue una instrucción.*Meta: 80/)).toBeVisible();
    await goBack(page);
  });

  await test.step("log a session", async () => {
    await pressButton(page, "Registrar sesión");
    await tallyTrials(page, { "Sin ayuda": 3, "Con ayuda": 1 });
    await expectAccessible(page, "es-log-session");
    await chooseRating(page, "En general", 4);
    await pressButton(page, "Guardar sesión");
    await expect(page.getByRole("heading", { name: "Sesión", exact: true })).toBeVisible();
    await expectAccessible(page, "es-session");
    await goBack(page);
  });

  await test.step("read the progress", async () => {
    await expect(page.getByRole("heading", { name: "Cómo va" })).toBeVisible();
    await expectAccessible(page, "es-child-home");
    await pressButton(page, "Progreso");
    await expect(page.getByRole("heading", { name: "Progreso", exact: true })).toBeVisible();
    await expect(getText(page, /75\s?%/).first()).toBeVisible();
    await expectAccessible(page, "es-progress");
    await goBack(page);
  });

  await test.step("post", async () => {
    await pressButton(page, "Tablón");
    await getInput(page, "Escribe algo").fill("¡Hoy guardó sus zapatos sin ayuda!");
    await pressButton(page, "Publicar");
    await expect(page.getByRole("article")).toContainText("¡Hoy guardó sus zapatos sin ayuda!");
    await expectAccessible(page, "es-board");
    await goBack(page);
  });

  await test.step("invite", async () => {
    const inviteeEmail = generateEmail();
    await pressButton(page, "Círculo");
    await pressButton(page, "Invitar");
    await getInput(page, "Su correo").fill(inviteeEmail);
    await chooseOption(page, "Terapeuta");
    await chooseOption(page, "Todas las áreas");
    await expectAccessible(page, "es-invite");
    await pressButton(page, "Enviar invitación");
    await pressButton(page, "Listo");
    await expect(getText(page, /^Invitación como terapeuta/)).toBeVisible();
    await expectAccessible(page, "es-circle");
    expect(await server.readMail(inviteeEmail)).toMatchObject([{ text: expect.stringContaining("código") }]);
  });
});

test("mail follows a Spanish phone that signs in to an English account", async ({ server, openApp }) => {
  const user = await signUp(server);

  await signIn(await openApp(undefined, SMALL_SPANISH_PHONE), user);

  await expect.poll(async () => (await user.get("/account")).body.user.locale).toBe("es");
});

test("the Spanish word confirms an account's deletion", async ({ server, openApp }) => {
  const page = await openApp(await signUp(server), SMALL_SPANISH_PHONE);
  await openTab(page, "Cuenta");
  await pressButton(page, "Eliminar cuenta");

  await getInput(page, "Escribe ELIMINAR para continuar").fill("Eliminar ");
  await pressButton(page, "Eliminar mi cuenta");

  await expect(getText(page, /^Tu cuenta está cerrada$/)).toBeVisible();
});
