import { randomUUID } from "node:crypto";
import { readSuccessBody } from "../../../test/support/api";
import { buildNote, createNote } from "../../../test/support/notes";
import type { AccessScenario, ActorName } from "../support/accessScenario";
import { AUTHOR, MEMBERS, OWNER, targetChild, WRITERS } from "../support/accessTable/accessCase";
import type { Feature } from "../support/features";

const PARENTS: ActorName[] = ["owner", "full"];
const MOTOR_READERS: ActorName[] = [...PARENTS, "contributor", "viewer"];
const MOTOR_AUDIENCE = { audience: "area", areaKey: "motor" };

function targetNote(fields?: object, body?: object) {
  return async ({ users, child }: AccessScenario) => ({
    params: { id: (await createNote(users.contributor, child.id, fields)).id },
    body,
  });
}

export const feature: Feature = {
  async addRecords({ owner, therapist, child, markText }) {
    const allergies = markText("aboutMe.allergies", MEMBERS);
    await readSuccessBody(owner.patch(`/children/${child.id}/about-me`, { allergies }));
    return {
      notes: [
        await createNote(therapist, child.id, { kind: "win", body: markText("note.circle", MEMBERS) }),
        await createNote(owner, child.id, {
          kind: "change",
          ...MOTOR_AUDIENCE,
          body: markText("note.area", MOTOR_READERS),
        }),
        await createNote(owner, child.id, {
          kind: "change",
          audience: "parents",
          body: markText("note.parents", PARENTS),
        }),
        await createNote(therapist, child.id, {
          kind: "incident",
          audience: "parents",
          body: markText("note.toParents", [...PARENTS, ...AUTHOR]),
        }),
      ],
    };
  },
  accessCases: [
    { endpoint: "listNotes", allowed: MEMBERS, buildCall: targetChild() },
    { endpoint: "getIncidentSummary", allowed: MEMBERS, buildCall: targetChild() },
    { endpoint: "getNote", allowed: MOTOR_READERS, buildCall: targetNote(MOTOR_AUDIENCE) },
    {
      endpoint: "createNote",
      variant: "whole circle",
      allowed: WRITERS,
      changes: "notes",
      buildCall: (scenario) => targetChild(buildNote())(scenario),
    },
    {
      endpoint: "createNote",
      variant: "one area",
      allowed: [...PARENTS, "contributor"],
      changes: "notes",
      buildCall: (scenario) => targetChild(buildNote(MOTOR_AUDIENCE))(scenario),
    },
    {
      endpoint: "updateNote",
      allowed: AUTHOR,
      changes: "notes",
      buildCall: targetNote({}, { body: "Edited" }),
    },
    { endpoint: "deleteNote", allowed: [...OWNER, ...AUTHOR], changes: "notes", buildCall: targetNote() },
    {
      endpoint: "updateAboutMe",
      allowed: PARENTS,
      changes: "aboutMe",
      buildCall: (scenario) => targetChild({ loves: randomUUID() })(scenario),
    },
  ],
  patchCases: {
    updateNote: async ({ users, child }) => ({
      params: { id: (await createNote(users.owner, child.id, { body: "Stored" })).id },
      field: "body",
      values: ["Stored", "Stale", "New"],
    }),
    async updateAboutMe({ users, child }) {
      await readSuccessBody(users.owner.patch(`/children/${child.id}/about-me`, { calms: "Stored" }));
      return { params: { id: child.id }, field: "calms", values: ["Stored", "Stale", "New"] };
    },
  },
};
