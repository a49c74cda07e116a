import { localizeCareArea, type CareArea } from "@inchstones/core";
import type { ServiceContext } from "../context";
import { createFieldError } from "../serviceError";

export async function listCareAreaChanges(
  { store, language }: ServiceContext,
  since: number,
): Promise<{ areas: CareArea[]; version: number }> {
  const areas = (await store.careAreas.listCareAreas()).map((area) => localizeCareArea(area, language));
  const version = Math.max(0, ...areas.map((area) => area.version));
  // A client is ahead of the server after a database restore, and then needs every area.
  return { areas: since > version ? areas : areas.filter((area) => area.version > since), version };
}

/** Throws unless every key in `areaScope` names a care area, active or not. */
export async function validateAreaScope({ store }: ServiceContext, areaScope: string[]): Promise<void> {
  const knownKeys = new Set((await store.careAreas.listCareAreas()).map((area) => area.key));
  if (!areaScope.every((key) => knownKeys.has(key)))
    throw createFieldError("areaScope", "errors.unknownAreas");
}
