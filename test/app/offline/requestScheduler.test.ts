import { createRequestScheduler } from "../../../mobile/src/api/requestScheduler";

const CHILD_INPUT = { params: { id: "child" } };

function setUpScheduler() {
  const requests = [];
  const callEndpoint = (name, input) => new Promise((respond) => requests.push({ name, input, respond }));
  return {
    ...createRequestScheduler({ callEndpoint }),
    requests,
    listNames: () => requests.map(({ name }) => name),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a screen's read waits for unsent work", async () => {
  const { outboxClient, screenClient, requests, listNames } = setUpScheduler();
  void outboxClient.callEndpoint("syncSessions", {});
  void screenClient.callEndpoint("getHome", CHILD_INPUT);
  await jest.advanceTimersByTimeAsync(100);
  expect(listNames()).toEqual(["syncSessions"]);

  requests[0].respond();
  await jest.advanceTimersByTimeAsync(0);

  expect(listNames()).toEqual(["syncSessions", "getHome"]);
});

test("an upload that hangs delays a screen by 2 seconds at most", async () => {
  const { outboxClient, screenClient, listNames } = setUpScheduler();
  void outboxClient.callEndpoint("syncSessions", {});
  void screenClient.callEndpoint("getHome", CHILD_INPUT);

  await jest.advanceTimersByTimeAsync(2000);

  expect(listNames()).toContain("getHome");
});

test.each(["outboxClient", "screenClient"])(
  "background work waits for a request of %s",
  async (clientName) => {
    const scheduler = setUpScheduler();
    const onIdle = jest.fn();
    void scheduler[clientName].callEndpoint("getHome", CHILD_INPUT);
    void scheduler.waitForIdle().then(onIdle);
    await jest.advanceTimersByTimeAsync(5000);
    expect(onIdle).not.toHaveBeenCalled();

    scheduler.requests[0].respond();
    await jest.advanceTimersByTimeAsync(0);

    expect(onIdle).toHaveBeenCalled();
  },
);

test("account-level reads share a request, and those that a full response leaves out are sent again", async () => {
  const { screenClient, requests } = setUpScheduler();
  const responses = Promise.all(
    ["getAccount", "listHolds"].map((name) => screenClient.callEndpoint(name, {})),
  );

  for (const body of ["account", "holds"]) {
    await jest.advanceTimersByTimeAsync(100);
    requests.at(-1).respond({ results: [{ body }] });
  }

  expect(await responses).toEqual(["account", "holds"]);
  expect(requests.map(({ input }) => input.body.reads.length)).toEqual([2, 1]);
});
