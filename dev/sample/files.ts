import { randomUUID } from "node:crypto";
import type { SampleChild } from "./circles";
import type { SamplePeople, SamplePerson } from "./people";
import { drawPicture, type PictureName } from "./pictures";

/** Gives `child` a practice, a win and a document, each with a drawn picture. The server's clock must be current. */
export async function createFiles({ parent, occupational }: SamplePeople, child: SampleChild): Promise<void> {
  const params = { id: child.id };

  async function uploadPicture(author: SamplePerson, name: PictureName): Promise<string[]> {
    const { file } = await author.callEndpoint("uploadFile", params, await drawPicture(name));
    return [file.id];
  }

  await occupational.callEndpoint("createPractice", params, {
    id: randomUUID(),
    goalId: child.goals.find(({ title }) => title === "Copies a square")!.id,
    title: "Pinch the pencil",
    instructions:
      "Thumb and first finger on the green grip, middle finger underneath. Two minutes is plenty.",
    timesPerWeek: 4,
    fileIds: await uploadPicture(occupational, "pencilGrip"),
  });
  await parent.callEndpoint("createNote", params, {
    id: randomUUID(),
    kind: "win",
    body: "Five blocks high, with no help.",
    occurredAt: new Date().toISOString(),
    audience: "circle",
    fileIds: await uploadPicture(parent, "tower"),
  });
  await parent.callEndpoint("createDocument", params, {
    id: randomUUID(),
    title: "Nursery support plan",
    fileIds: await uploadPicture(parent, "plan"),
  });
}
