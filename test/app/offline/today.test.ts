import { onlineManager } from "@tanstack/react-query";
import { addMember, createFamily } from "../../support/api";
import { createPost } from "../../support/posts";
import { buildCheckIn, createPractice, listPractices } from "../../support/practices";
import { loadChildren, loseResponse, reconnectAndSync, setUpPhones } from "./support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();

describe("a check-in whose response was lost", () => {
  async function loseCheckInResponse() {
    const { owner, child, goal } = await createFamily(server);
    const practice = await createPractice(owner, child.id, goal.id);
    const phone = await signInOnNewPhone(owner);
    const checkIn = buildCheckIn({ comment: "" });
    phone.network.transport = loseResponse;
    await phone.getOutbox().enqueueRecord({
      kind: "checkIn",
      revision: { childId: child.id, practiceId: practice.id, checkIn, isDeleted: false },
      labels: { childName: "Robin", timeZone: "UTC", practiceTitle: practice.title },
    });
    await phone.getOutbox().syncRecords();
    return { phone, checkIn, countDone: async () => (await listPractices(owner, child.id))[0].doneThisWeek };
  }

  test("counts once after a restart", async () => {
    const { phone, countDone } = await loseCheckInResponse();
    await phone.restartApp();
    await reconnectAndSync(phone);

    expect([await countDone(), phone.getQueuedRecords()]).toEqual([1, []]);
  });

  test("is withdrawn from the server when it is discarded", async () => {
    const { phone, checkIn, countDone } = await loseCheckInResponse();
    await phone.getOutbox().discardRecord(`checkIn/${checkIn.id}`);
    await reconnectAndSync(phone);

    expect([await countDone(), phone.getQueuedRecords()]).toEqual([0, []]);
  });
});

describe("a seen mark made offline", () => {
  async function markPostOffline() {
    const { owner, child } = await createFamily(server);
    const member = await addMember(server, owner, child.id);
    const post = await createPost(owner, child.id);
    const phone = await signInOnNewPhone(member);
    await loadChildren(phone);
    onlineManager.setOnline(false);
    for (const through of [post.createdAt, child.createdAt])
      await phone
        .getOutbox()
        .enqueueRecord({ kind: "seenMark", revision: { childId: child.id, topic: "post", through } });
    return { owner, child, member, phone };
  }

  test("reaches the member's other devices, though an earlier one followed it", async () => {
    const { member, phone } = await markPostOffline();
    await phone.restartApp();
    await reconnectAndSync(phone);

    expect((await member.get("/children")).body.children).toMatchObject([{ unreadCount: 0 }]);
  });

  test("leaves no unsent work if the member has been removed", async () => {
    const { owner, child, member, phone } = await markPostOffline();
    await owner.delete(`/children/${child.id}/members/${member.membershipId}`).expect(204);
    await reconnectAndSync(phone);

    expect(phone.getQueuedRecords()).toEqual([]);
  });
});
