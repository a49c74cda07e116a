import { randomUUID } from "node:crypto";
import { shiftDate, type AppointmentPattern } from "@inchstones/core";
import type { DateTime } from "luxon";
import type { SampleChild } from "./circles";
import { SAMPLE_WEEK_COUNT } from "./content";
import type { SamplePeople, SamplePerson } from "./people";

async function createWeeklyAppointment(
  therapist: SamplePerson,
  child: SampleChild,
  pattern: Omit<AppointmentPattern, "repeatWeeks" | "lastDate">,
): Promise<string> {
  const id = randomUUID();
  await therapist.callEndpoint(
    "createAppointment",
    { id: child.id },
    { ...pattern, id, therapistId: therapist.id, repeatWeeks: 1 },
  );
  return id;
}

/** Adds the appointments behind the therapists' sessions, a pair that meets today, and funded hours. */
export async function createSchedule(
  people: SamplePeople,
  { maya, leo }: { maya: SampleChild; leo: SampleChild },
  firstDay: DateTime,
): Promise<void> {
  const { parent, speech, occupational, admin } = people;
  const firstDate = firstDay.toISODate()!;
  const today = shiftDate(firstDate, 7 * SAMPLE_WEEK_COUNT);
  const period = { from: shiftDate(today, -70), to: shiftDate(today, 110) };

  for (const [child, clinicHours] of [
    [maya, 15],
    [leo, 40],
  ] as const) {
    for (const { author, dayOffset, hour, durationMin } of child.slots) {
      if (author !== "speech" && author !== "occupational") continue;
      const time = `${String(hour).padStart(2, "0")}:00`;
      await createWeeklyAppointment(people[author], child, {
        date: shiftDate(firstDate, dayOffset),
        time,
        durationMin,
        locationType: "clinic",
      });
    }

    const date = shiftDate(today, -14);
    const id = await createWeeklyAppointment(occupational, child, {
      date,
      time: "16:00",
      durationMin: 30,
      locationType: "clinic",
    });
    await occupational.callEndpoint(
      "updateVisit",
      { id, date: shiftDate(date, 7) },
      { status: "cancelled-by-provider" },
    );

    await admin.callEndpoint(
      "createAllowance",
      { id: child.id },
      { ...period, id: randomUUID(), name: "Insurer's approval", minutes: 60 * clinicHours },
    );
  }

  await parent.callEndpoint(
    "createAllowance",
    { id: maya.id },
    { ...period, id: randomUUID(), name: "School plan, speech", minutes: 60 * 24, therapistIds: [speech.id] },
  );
}
