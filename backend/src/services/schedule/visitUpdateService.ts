import { randomUUID } from "node:crypto";
import {
  buildOccurrence,
  canChangeVisit,
  isSeriesDate,
  type Visit,
  type VisitUpdate,
} from "@inchstones/core";
import { isEqual } from "es-toolkit";
import type { VisitOverrideRecord } from "../../models/tables/schedule";
import type { Caller } from "../authorization";
import { resolveClientInstant } from "../clientInstants";
import type { ServiceContext } from "../context";
import { requireBelowLimit } from "../growthLimits";
import { createFieldError, ServiceError } from "../serviceError";
import { runWithLockedAppointment } from "./appointmentService";
import { validateVisitDate } from "./visitDates";
import { addZoneMargin } from "./visitService";

function applyUpdate(
  override: VisitOverrideRecord,
  { status, moveTo }: VisitUpdate,
  updatedAt: Date,
): VisitOverrideRecord {
  if (override.updatedAt > updatedAt) return override;
  const move =
    moveTo === undefined ? {} : { movedDate: moveTo?.date ?? null, movedTime: moveTo?.time ?? null };
  const updated = { ...override, ...move, status: status ?? override.status };
  return isEqual(updated, override) ? override : { ...updated, updatedAt };
}

export function updateVisit(
  context: ServiceContext,
  caller: Caller,
  { id: appointmentId, date }: { id: string; date: string },
  update: VisitUpdate,
): Promise<Visit> {
  const target = { id: appointmentId, isAllowed: canChangeVisit };
  return runWithLockedAppointment(
    context,
    caller,
    target,
    async ({ store, clock }, { appointment, access, listVisits }) => {
      if (update.moveTo) validateVisitDate(access, update.moveTo.date, clock.now());
      const model = store.getModel("visitOverrides");
      const [stored] = await model.listRecords({ where: { appointmentId, date } });
      if (!stored) {
        if (!isSeriesDate(appointment, date)) throw new ServiceError("not-found", "schedule.errors.noVisit");
        requireBelowLimit("changesPerAppointment", await model.countRecords({ where: { appointmentId } }));
      }

      const { childId, therapistId, orgId } = appointment;
      const updatedAt = resolveClientInstant(update.updatedAt, clock.now());
      const unchanged = { status: "planned", movedDate: null, movedTime: null, updatedAt } as const;
      const override = applyUpdate(
        stored ?? { id: randomUUID(), appointmentId, childId, therapistId, orgId, date, ...unchanged },
        update,
        updatedAt,
      );
      await model.saveRecord(override);

      const { slot } = buildOccurrence(appointment, date, override);
      const visit = (await listVisits(addZoneMargin({ from: slot.date, to: slot.date }))).find(
        (candidate) => candidate.date === date,
      );
      if (visit) return visit;
      // The visit would fall after the appointment's end. Throwing rolls the override back.
      throw update.moveTo
        ? createFieldError("date", "schedule.errors.ended", "conflict")
        : new ServiceError("not-found", "schedule.errors.noVisit");
    },
  );
}
