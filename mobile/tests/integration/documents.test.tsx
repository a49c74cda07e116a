import { openChildHome, pressButton, pressText } from "../support/phoneApp";
import { act, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import printModule from "expo-print/build/ExponentPrint";
import sharingModule from "expo-sharing/build/SharingNativeModule";
import { STALL_TIMEOUT_MS } from "../../src/device/stallTimeout";

afterEach(() => {
  printModule.print.mockReset();
  sharingModule.shareAsync.mockReset();
});

async function openReviewPack() {
  await openChildHome();
  await pressText("Progress");
  await pressText("Make a summary");
}

test("a shared pack is still readable after an activity of the share sheet is cancelled", async () => {
  await openReviewPack();

  await pressButton("Share as text");
  await waitFor(() => expect(sharingModule.shareAsync).toHaveBeenCalled());
  await screen.findByRole("button", { name: "Share as text", disabled: false });

  expect(await new File(sharingModule.shareAsync.mock.lastCall[0]).text()).toContain("Stack five blocks");
});

test("a share sheet that cannot open is reported", async () => {
  sharingModule.shareAsync.mockRejectedValue({ code: "ERR_MISSING_CURRENT_VIEW_CONTROLLER" });
  await openReviewPack();

  await pressButton("Share as text");

  expect(await screen.findByText(/Please try again/)).toBeOnTheScreen();
});

test("cancelling the print dialog shows no error", async () => {
  printModule.print.mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });
  await openReviewPack();

  await pressButton("Print");
  await waitFor(() => expect(printModule.print.mock.lastCall[0].html).toContain("Stack five blocks"));
  await screen.findByRole("button", { name: "Print", disabled: false });

  expect(screen.queryByText(/Please try again/)).toBeNull();
});

test("a failed print job is reported", async () => {
  printModule.print.mockRejectedValue({ code: "ERR_PRINTING_JOB_FAILED" });
  await openReviewPack();

  await pressButton("Print");

  expect(await screen.findByText(/Please try again/)).toBeOnTheScreen();
});

test("an export reaches the share sheet under the child's name", async () => {
  await openChildHome();
  await pressButton("More");
  await pressText("Export");

  await pressText("Export CSV");

  await waitFor(() =>
    expect(sharingModule.shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Robin.*\.csv$/i), {
      mimeType: "text/csv",
    }),
  );
});

test("an export that stalls can be retried", async () => {
  const downloadFile = jest.spyOn(File, "downloadFileAsync").mockReturnValueOnce(new Promise(() => {}));
  const setTimer = jest.spyOn(globalThis, "setTimeout");
  await openChildHome();
  await pressButton("More");
  await pressText("Export");
  await pressText("Export CSV");
  await waitFor(() => expect(downloadFile).toHaveBeenCalled());
  const [expireStallTimer] = setTimer.mock.calls.findLast(([, delayMs]) => delayMs === STALL_TIMEOUT_MS);

  act(expireStallTimer);
  await pressText("Retry");

  await waitFor(() => expect(sharingModule.shareAsync).toHaveBeenCalledTimes(1));
});
