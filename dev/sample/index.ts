import { EventEmitter, on } from "node:events";
import { DateTime } from "luxon";
import type { Mailer } from "../../backend/src/ports/mailer";
import { startServer, type ServerOptions } from "../../backend/src/server";
import { hashEmail } from "../../backend/src/services/accounts/emailCodeService";
import { findMailedCode } from "../mailedCode";
import { createCircles, createRequests } from "./circles";
import { PEOPLE, SAMPLE_PASSWORD, SAMPLE_WEEK_COUNT } from "./content";
import { createFiles } from "./files";
import { createPosts, logGroupSession, logSessions, updateGoals } from "./history";
import { importEarlierResults } from "./imports";
import { createNotes } from "./notes";
import { getSampleEmail, signUpPeople } from "./people";
import { createPracticesAndSeenMarks } from "./practices";
import { createReviews } from "./reviews";
import { createSchedule } from "./schedule";

/** Keeps the sample accounts' mail out of the mailbox and hands their codes to the caller. */
function interceptSampleMail(mailer: Mailer): Mailer & { takeMailedCode(email: string): Promise<string> } {
  const emitter = new EventEmitter().setMaxListeners(0);
  const codeQueues = new Map(
    Object.keys(PEOPLE)
      .map(getSampleEmail)
      .map((email) => [email, on(emitter, email)]),
  );
  return {
    async sendMail(message) {
      if (!codeQueues.has(message.to)) return mailer.sendMail(message);
      const code = findMailedCode(message.text);
      if (code) emitter.emit(message.to, code);
      return "sent";
    },
    takeMailedCode: async (email) => (await codeQueues.get(email)?.next())?.value?.[0],
  };
}

interface SampleServer {
  apiUrl: string;
  takeMailedCode(email: string): Promise<string>;
  setServerTime(time: DateTime): void;
}

/** Creates the made-up families through the API, while the server's clock runs through the past months. */
export async function createSampleData({
  apiUrl,
  takeMailedCode,
  setServerTime,
}: SampleServer): Promise<void> {
  const firstDay = DateTime.now().startOf("day").minus({ weeks: SAMPLE_WEEK_COUNT });
  setServerTime(firstDay);
  const people = await signUpPeople(apiUrl, takeMailedCode);
  const { maya, leo } = await createCircles(people, firstDay.zoneName);
  await importEarlierResults(people.neighbour, leo, firstDay);
  for (let index = 0; index < SAMPLE_WEEK_COUNT; index++) {
    const week = { index, start: firstDay.plus({ weeks: index }), setServerTime };
    if (index === SAMPLE_WEEK_COUNT - 2) await logGroupSession(people, [maya, leo], week);
    await logSessions(people, leo, week);
    await logSessions(people, maya, week);
    await updateGoals(people, maya, week);
    await createPosts(people, maya, week);
    await createNotes(people, maya, week);
    // Keeps every token from expiring as the clock advances.
    for (const person of Object.values(people)) await person.callEndpoint("getAccount");
  }
  setServerTime(DateTime.now());
  await createPracticesAndSeenMarks(people, maya);
  await createSchedule(people, { maya, leo }, firstDay);
  await createFiles(people, maya);
  await createReviews(people, maya);
  await createRequests(people, maya);
}

/** Uses a temporary server, whose clock can be set. */
export async function createSampleDataIfMissing(options: ServerOptions): Promise<void> {
  let offsetMs = 0;
  const setServerTime = (time: DateTime): void => {
    offsetMs = time.diffNow().toMillis();
  };
  const mailer = interceptSampleMail(options.mailer);
  const server = await startServer({
    ...options,
    mailer,
    clock: { now: () => new Date(Date.now() + offsetMs) },
    settings: { ...options.settings, HOST: "127.0.0.1", PORT: 0 },
  });

  try {
    const { context } = server;
    if (await context.store.users.findUserByEmailHash(hashEmail(context, getSampleEmail("parent")))) return;

    console.log("Creating the sample family...");
    await createSampleData({
      apiUrl: `http://127.0.0.1:${server.port}`,
      takeMailedCode: mailer.takeMailedCode,
      setServerTime,
    });
  } finally {
    await server.stop();
  }
}

export function describeSampleLogins(): string {
  const lines = Object.entries(PEOPLE).map(
    ([key, { description }]) => `  ${getSampleEmail(key).padEnd(26)}${description}`,
  );
  return [`Made-up sample accounts, all with the password ${SAMPLE_PASSWORD}:`, ...lines].join("\n");
}
