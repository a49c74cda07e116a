import { once } from "node:events";
import { json } from "node:stream/consumers";
import { getTranslator, LANGUAGE_CODES, LIMITS } from "@inchstones/core";
import {
  buildEntry,
  buildSession,
  createClient,
  createFamily,
  logSession,
  signUp,
} from "../../test/support/api";
import { SESSION_COLUMNS } from "../src/services/exports/exportCsv";
import { createSocket } from "./support/boardClient";
import { setUpPostgresServer } from "./support/servers";

const SPANISH = { "Accept-Language": "es" };

const server = setUpPostgresServer();

describe("an error", () => {
  test.each([
    ["es", "es"],
    ["ES-419", "es"],
    ["en;q=0.4, es-MX;q=0.8", "es"],
    ["fr-CA, fr;q=0.9, es;q=0.5, en;q=0.1", "es"],
    ["es;q=0, de", "en"],
    ["en-US, es", "en"],
    ["est", "en"],
    ["*", "en"],
    ["", "en"],
    [";;,=q, constructor", "en"],
  ])("for Accept-Language %j is in %s", async (header, language) => {
    const { body } = await createClient(server).get("/nowhere").set("Accept-Language", header).expect(404);

    expect(body.error.message).toBe(getTranslator(language)("errors.notFound"));
  });

  test("has its code, translated message, key and parameters", async () => {
    const user = await signUp(server);

    const { body } = await user.patch("/account", { displayName: "x".repeat(81) }).set(SPANISH);

    const text = {
      message: "Tu nombre puede tener hasta 80 caracteres.",
      key: "validation.tooLong",
      params: { field: { key: "fields.displayName" }, max: 80 },
    };
    expect(body.error).toEqual({
      code: "invalid-input",
      ...text,
      details: [{ field: "displayName", ...text }],
    });
  });

  test("of the body parser is translated", async () => {
    const email = "x".repeat(LIMITS.requestBodyBytes);

    const { body } = await createClient(server).post("/auth/signin", { email }).set(SPANISH).expect(413);

    expect(body.error.message).toContain("Es demasiado");
  });

  test("in a sync result is translated", async () => {
    const { owner, child, goal } = await createFamily(server);
    const sessions = [buildSession(child.id, { entries: [buildEntry(goal.id, 101)] })];

    const { body } = await owner.post("/sessions/sync", { sessions }).set(SPANISH).expect(200);

    expect(body.results[0].error.message).toBe("El valor debe ser un porcentaje de 0 a 100.");
  });

  test("of a socket handshake is translated", async () => {
    const socket = createSocket(server, "", "", { headers: SPANISH });

    const [, response] = await once(socket, "unexpected-response");

    expect(await json(response)).toMatchObject({ error: { message: "Vuelve a iniciar sesión." } });
  });
});

test("an account's deletion is confirmed by the Spanish word too", async () => {
  const user = await signUp(server);

  await user.delete("/account", { confirmation: " eliminar" }).expect(200);
});

describe("the CSV export", () => {
  test("has translated headers and labels", async () => {
    const { owner, child, goal } = await createFamily(server);
    await logSession(owner, child.id, { entries: [buildEntry(goal.id, 62.5)] });

    const { text } = await owner.get(`/children/${child.id}/export.csv`).set(SPANISH).expect(200);

    expect(text).toContain('"Fecha","Hora","Zona horaria","Área","Objetivo"');
    expect(text).toContain('"Moverse y usar las manos · Motricidad","Stack five blocks","porcentaje",62.5');
    expect(text).toContain('"Test Parent","Casa"');
  });

  test("has no header that names two columns, in any languages", () => {
    const columnsByHeader = LANGUAGE_CODES.flatMap((language) =>
      SESSION_COLUMNS.map((column) => [getTranslator(language)(`csv.sessions.${column}`), column]),
    );
    const lookup = new Map(columnsByHeader);

    expect(columnsByHeader.filter(([header, column]) => lookup.get(header) !== column)).toEqual([]);
  });
});

describe("the placeholder of a damaged goal", () => {
  let owner, goalPath;
  beforeEach(async () => {
    const family = await createFamily(server);
    owner = family.owner;
    goalPath = `/goals/${family.goal.id}`;
    await server.pool.query("update goals set ciphertext = ciphertext || '\\x00' where id = $1", [
      family.goal.id,
    ]);
  });

  test("is translated", async () => {
    const { body } = await owner.get(goalPath).set(SPANISH);

    expect(body.goal).toMatchObject({ title: "(Ilegible)", unreadable: true });
  });

  test("is never stored over the damaged text", async () => {
    await owner.patch(goalPath, { title: "(Ilegible)", description: "Nueva" }).set(SPANISH).expect(409);
  });

  test("can be typed over without an edit conflict", async () => {
    await owner
      .patch(goalPath, { title: "Apilar", expected: { title: "(Ilegible)" } })
      .set(SPANISH)
      .expect(200);
  });
});

test.each(["(Unreadable)", "Former member"])("the note %j is not translated", async (whatHappened) => {
  const { owner, child } = await createFamily(server);
  const session = await logSession(owner, child.id, { whatHappened });

  const { body } = await owner.get(`/sessions/${session.id}`).set(SPANISH);

  expect(body.session.whatHappened).toBe(whatHappened);
});

test("the page behind a mailed link follows the browser's language", async () => {
  const { text } = await createClient(server).get("/open/invite").set(SPANISH).expect(200);

  expect(text).toMatch(/<html lang="es">[^]*<h1>Tu invitación a Inchstones<\/h1>/);
});
