import {
  createPostDraft,
  reducePostDraft,
  restorePostDraft,
  type PostDraftAction,
} from "../../mobile/src/screens/board/postDraft";

const FAILURE = { type: "sendFailed", id: "first", errorMessage: "No connection" } as const;
const SUCCESS = { type: "postStored", id: "first", body: "Hello", nextId: "second" } as const;

/** The draft after "Hello" was sent under the id "first" and `actions` followed. */
function reduceAfterSend(...actions: PostDraftAction[]) {
  const sendActions: PostDraftAction[] = [{ type: "textChanged", text: "Hello " }, { type: "sendStarted" }];
  return [...sendActions, ...actions].reduce(reducePostDraft, createPostDraft("first"));
}

test("a stored post leaves an empty draft with a new id", () => {
  expect(reduceAfterSend(SUCCESS)).toEqual(createPostDraft("second"));
});

test("a failed post keeps its text and id", () => {
  expect(reduceAfterSend(FAILURE)).toMatchObject({
    id: "first",
    text: "Hello ",
    errorMessage: "No connection",
  });
});

test("text edited after a lost response is kept, under a new id", () => {
  expect(reduceAfterSend(FAILURE, { type: "textChanged", text: "Hello all" }, SUCCESS)).toMatchObject({
    id: "second",
    text: "Hello all",
    status: "diverged",
  });
});

test("a request that fails after the socket has delivered the post shows no error", () => {
  expect(reduceAfterSend(SUCCESS, FAILURE)).toEqual(createPostDraft("second"));
});

test("a late response does not clear the next post, even if its text is the same", () => {
  expect(reduceAfterSend(SUCCESS, { type: "textChanged", text: "Hello" }, SUCCESS).text).toBe("Hello");
});

test("text whose post has since been deleted is kept under a new id, with the reason", () => {
  expect(reduceAfterSend({ type: "postDeleted", id: "first", nextId: "second" })).toMatchObject({
    id: "second",
    text: "Hello ",
    errorMessage: expect.stringContaining("deleted"),
  });
});

test("a restored draft keeps its id, so that a retry after a restart cannot double the post", () => {
  const stored = { id: "first", text: "Hello", parentId: "parent" };
  expect(restorePostDraft(stored, "second")).toEqual({ ...stored, status: "editing" });
});

test("a suggested text fills a new draft", () => {
  expect(restorePostDraft(undefined, "new-id", "Suggested").text).toBe("Suggested");
});

test("a suggested text does not replace a stored draft", () => {
  const storedForm = { id: "stored-id", text: "Typed", parentId: null };

  expect(restorePostDraft(storedForm, "new-id", "Suggested")).toMatchObject(storedForm);
});
