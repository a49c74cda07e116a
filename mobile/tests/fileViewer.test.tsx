import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { RequestError } from "../src/api/requestError";
import { DeviceContext } from "../src/device/DeviceContext";
import { FileViewer } from "../src/features/files/FileViewer";

const mockCallEndpoint = jest.fn();
const mockShareDownload = jest.fn();
const mockUseFilePreview = jest.fn();
jest.mock("../src/auth/AccountProvider", () => ({
  useAccount: () => ({ client: { callEndpoint: mockCallEndpoint } }),
  useCredentials: () => ({ token: "token" }),
}));
jest.mock("../src/hooks/useDownload", () => ({ useDownload: () => mockShareDownload }));
jest.mock("../src/hooks/useFiles", () => ({ useFilePreview: () => mockUseFilePreview() }));
jest.mock("../src/components/ModalSheet", () => ({ ModalSheet: ({ children }) => children }));
jest.mock("../src/features/files/PrivateImage", () => ({ PrivateImage: () => null }));

function renderViewer(mediaType: string, isDamaged: boolean) {
  const file = { id: "file", mediaType };
  mockUseFilePreview.mockReturnValue({ data: { file, thumbnail: null } });
  mockCallEndpoint.mockResolvedValue({ isDamaged });
  mockShareDownload.mockRejectedValue(new RequestError("network", "Check your connection."));
  render(
    <DeviceContext value={{ apiUrl: "https://inchstones.example", announceMessage: () => {} }}>
      <QueryClientProvider client={new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })}>
        <FileViewer childId="child" file={file} title="Plan" onClose={() => {}} />
      </QueryClientProvider>
    </DeviceContext>,
  );
}

test.each([
  [true, /This file is damaged/, /connection/],
  [false, /connection/, /damaged/],
])("a failed download of a PDF whose isDamaged is %p says %p", async (isDamaged, expected, unexpected) => {
  renderViewer("application/pdf", isDamaged);

  fireEvent.press(await screen.findByText("Open the PDF"));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText(unexpected)).toBeNull();
});

test.each([
  [true, /This file is damaged/, "Retry"],
  [false, "Retry", /damaged/],
])("a failed load of a photo whose isDamaged is %p shows %p", async (isDamaged, expected, unexpected) => {
  renderViewer("image/jpeg", isDamaged);

  await act(async () => screen.UNSAFE_getByProps({ allowDownscaling: false }).props.onError());

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText(unexpected)).toBeNull();
});
