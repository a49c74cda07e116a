import { readdirSync } from "node:fs";
import { join } from "node:path";
import type { EndpointName } from "@inchstones/core";
import { mergeWith } from "es-toolkit";
import type { ApiServer, TestUser } from "../../../test/support/api";
import type { AccessScenario, ActorName } from "./accessScenario";
import type { AccessCase } from "./accessTable/accessCase";
import type { RecordsByResource } from "./getCalls";

/** A family with a goal in the motor area, and a clinic that assigns `therapist` to the child. */
export interface FixtureContext {
  server: ApiServer;
  owner: TestUser;
  /** The actor "contributor". */
  therapist: TestUser;
  /** The actor "linkedAdmin". */
  admin: TestUser;
  child: { id: string };
  goal: { id: string };
  org: { id: string };
  /** Text for a free-text field. The leak test requires that exactly `readers` receive it. `label` matches [\w.]+. */
  markText(label: string, readers: ActorName[]): string;
}

export interface PatchCase {
  actor?: ActorName;
  params?: Record<string, string>;
  field: string;
  values: [stored: unknown, stale: unknown, changed: unknown];
}

/** What a feature adds to the tests that cover every endpoint and table. */
export interface Feature {
  /** Puts a row in each of its tables, for the leak, dump, export and purge tests. Returns those that a GET names. */
  addRecords?(context: FixtureContext): Promise<RecordsByResource | void>;
  accessCases?: AccessCase[];
  patchCases?: { [Name in EndpointName]?: (scenario: AccessScenario) => PatchCase | Promise<PatchCase> };
}

const FEATURES_DIRECTORY = join(__dirname, "../features");

/** The `feature` export of every file in FEATURES_DIRECTORY. */
export const FEATURES: Feature[] = readdirSync(FEATURES_DIRECTORY).map(
  (fileName) => jest.requireActual(join(FEATURES_DIRECTORY, fileName)).feature,
);

export async function addFeatureRecords(context: FixtureContext, recordsByResource: RecordsByResource = {}) {
  for (const { addRecords } of FEATURES) {
    mergeWith(recordsByResource, (await addRecords?.(context)) ?? {}, (known = [], added) => [
      ...known,
      ...added,
    ]);
  }
  return recordsByResource;
}
