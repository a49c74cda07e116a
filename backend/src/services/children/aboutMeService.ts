import { isDeepStrictEqual } from "node:util";
import { EMPTY_ABOUT_ME, isParent, type AboutMe, type AboutMeChanges } from "@inchstones/core";
import type { AboutMeRecord } from "../../models/tables/aboutMe";
import { createForbiddenError, runWithCircleLock, type Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { extractCheckedChanges } from "../editConflicts";

function serializeAboutMe({ id, childId, ...page }: AboutMeRecord): AboutMe {
  return { ...page, updatedAt: page.updatedAt.toISOString() };
}

/** Null until a parent has written the page. Does not check access. */
export async function findAboutMe({ store }: ServiceContext, childId: string): Promise<AboutMe | null> {
  const record = await store.getModel("aboutMe").findRecord(childId);
  return record ? serializeAboutMe(record) : null;
}

export function updateAboutMe(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  changes: AboutMeChanges,
): Promise<AboutMe> {
  return runWithCircleLock(
    context,
    caller,
    childId,
    "manageGoals",
    async ({ store, clock }, { membership }) => {
      if (!isParent(membership)) throw createForbiddenError();
      const model = store.getModel("aboutMe");
      const updatedAt = clock.now();
      const stored = (await model.findRecord(childId)) ?? {
        ...EMPTY_ABOUT_ME,
        id: childId,
        childId,
        updatedAt,
      };
      const merged = { ...stored, ...extractCheckedChanges(stored, changes) };
      if (isDeepStrictEqual(merged, stored)) return serializeAboutMe(stored);
      await model.saveRecord({ ...merged, updatedAt });
      return serializeAboutMe({ ...merged, updatedAt });
    },
  );
}
