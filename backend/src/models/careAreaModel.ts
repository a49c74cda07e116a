import type { CareArea } from "@inchstones/core";
import type { Database } from "./database";
import { careAreas } from "./tables/careAreas";

export interface CareAreaModel {
  /** Returns every area, inactive ones included, in display order. */
  listCareAreas(): Promise<CareArea[]>;
  /** Inserts or replaces the area, which gives it the next version. */
  saveCareArea(area: Omit<CareArea, "version" | "englishNames">): Promise<void>;
}

export function createCareAreaModel({ orm }: Database): CareAreaModel {
  return {
    listCareAreas: async () => orm.select().from(careAreas).orderBy(careAreas.sortOrder, careAreas.key),

    async saveCareArea(area) {
      await orm.insert(careAreas).values(area).onConflictDoUpdate({ target: careAreas.key, set: area });
    },
  };
}
