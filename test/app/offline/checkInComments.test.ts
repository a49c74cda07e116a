import { createFamily } from "../../support/api";
import { buildCheckIn, createPractice, listPractices } from "../../support/practices";
import { setUpPhones } from "./support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();

async function saveCommentedCheckIn() {
  const { owner, child, goal } = await createFamily(server);
  const practice = await createPractice(owner, child.id, goal.id);
  const phone = await signInOnNewPhone(owner);
  const checkIn = buildCheckIn();

  async function saveComment(comment: string, options = {}) {
    await phone.getOutbox().enqueueRecord({
      kind: "checkIn",
      revision: {
        childId: child.id,
        practiceId: practice.id,
        checkIn: { ...checkIn, comment },
        isDeleted: false,
        ...options,
      },
      labels: { childName: "Robin", timeZone: "UTC", practiceTitle: practice.title },
    });
    await phone.getOutbox().syncRecords();
  }

  await saveComment("");
  await saveComment("Loved it");
  const readComment = async () => (await listPractices(owner, child.id))[0].checkIns[0].comment;
  return { owner, phone, saveComment, readComment };
}

test("a check-in's first request does not erase its comment by arriving late", async () => {
  const { owner, phone, readComment } = await saveCommentedCheckIn();
  const { url, data } = phone.network.requests.find((request) => request.url.endsWith("/check-ins"));

  await owner.post(url, JSON.parse(data)).expect(201);

  expect(await readComment()).toBe("Loved it");
});

test("the author can erase a comment", async () => {
  const { saveComment, readComment } = await saveCommentedCheckIn();

  await saveComment("", { clearsComment: true });

  expect(await readComment()).toBe("");
});
