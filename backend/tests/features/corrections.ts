import { SECOND_MS } from "@inchstones/core";
import { buildSession, createGoal, logSession, syncSession } from "../../../test/support/api";
import type { Feature } from "../support/features";

export const feature: Feature = {
  /** A deleted goal, a deleted session and an edited session. */
  async addRecords({ owner, child, markText }) {
    await owner.delete(`/goals/${(await createGoal(owner, child.id)).id}`).expect(204);

    const updatedAt = new Date(Date.now() - SECOND_MS).toISOString();
    const deleted = await logSession(owner, child.id, {
      updatedAt,
      whatHappened: markText("deletedSession", []),
    });
    await syncSession(owner, buildSession(child.id, { id: deleted.id, deleted: true }));

    const edited = await logSession(owner, child.id, {
      updatedAt,
      whatHappened: markText("replacedVersion", ["owner"]),
    });
    const whatHappened = markText("editedSession", ["owner", "full", "contributor", "viewer"]);
    await syncSession(owner, buildSession(child.id, { id: edited.id, whatHappened }));
    return { sessions: [deleted, edited] };
  },
};
