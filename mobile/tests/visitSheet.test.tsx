import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { DeviceContext } from "../src/device/DeviceContext";
import { VisitSheet } from "../src/features/schedule/VisitSheet";

const mockUpdateVisit = jest.fn();
jest.mock("../src/hooks/useSchedule", () => ({ useVisitUpdate: () => mockUpdateVisit }));
jest.mock("../src/navigation/routes", () => ({ useAppNavigation: () => ({}) }));
jest.mock("../src/components/ModalSheet", () => ({ ModalSheet: ({ children }) => children }));

const VISIT = {
  date: "2026-11-02",
  localDate: "2026-11-02",
  startsAt: "2026-11-02T10:00:00.000Z",
  timeZone: "UTC",
  durationMin: 45,
  locationType: "clinic",
  therapistName: "Ana",
  sessionId: null,
};
const PARENT_ACTIONS = {
  getChildName: () => "Robin",
  isOwn: () => false,
  canChange: () => true,
  canEditAppointment: () => true,
  canOpenChild: () => false,
  canOpenSession: () => false,
};

function renderSheet(status: string, onClose = () => {}) {
  render(
    <DeviceContext value={{ announceMessage: () => {} }}>
      <QueryClientProvider client={new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })}>
        <VisitSheet visit={{ ...VISIT, status }} actions={PARENT_ACTIONS} onClose={onClose} />
      </QueryClientProvider>
    </DeviceContext>,
  );
}

test("a no-show is made up for, and cannot be moved", async () => {
  renderSheet("no-show");

  expect(await screen.findByText("Add a make-up visit")).toBeOnTheScreen();
  expect(screen.queryByText("Move this visit")).toBeNull();
});

test("a move sends no status, so it cannot undo a cancellation made elsewhere", async () => {
  const onClose = jest.fn();
  renderSheet("planned", onClose);

  fireEvent.press(await screen.findByText("Move this visit"));
  fireEvent.press(screen.getByText("Move visit"));

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(mockUpdateVisit.mock.lastCall[1]).toEqual({ moveTo: { date: "2026-11-02", time: "10:00" } });
});
