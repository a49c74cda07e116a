import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { QrScanner } from "../src/components/phone/QrScanner";
import { PaletteProvider } from "../src/theme";

const mockRequestPermission = jest.fn();

// Replaces only the native module, so that expo-camera's own permission hook and view run.
jest.mock("expo-camera/build/ExpoCameraManager", () => ({
  __esModule: true,
  default: { requestCameraPermissionsAsync: () => mockRequestPermission() },
}));

function renderScanner(status: "granted" | "denied") {
  mockRequestPermission.mockResolvedValue({ status, granted: status === "granted" });
  const props = { onScan: jest.fn(), onPermissionDenied: jest.fn() };
  render(<QrScanner {...props} />, { wrapper: PaletteProvider });
  return props;
}

test("the native view is asked to scan QR codes only", async () => {
  renderScanner("granted");

  const camera = await screen.findByTestId("camera");

  expect(camera.props).toMatchObject({
    barcodeScannerEnabled: true,
    barcodeScannerSettings: { barcodeTypes: ["qr"] },
  });
});

test("a native scan event is reported as its text", async () => {
  const { onScan } = renderScanner("granted");
  const data = "inchstones://invite?code=ABCD2345";

  fireEvent(await screen.findByTestId("camera"), "barcodeScanned", { nativeEvent: { type: "qr", data } });

  expect(onScan).toHaveBeenCalledWith(data);
});

test("a denied permission is reported, and the camera stays off", async () => {
  const { onPermissionDenied } = renderScanner("denied");

  await waitFor(() => expect(onPermissionDenied).toHaveBeenCalled());

  expect(screen.queryByTestId("camera")).toBeNull();
});
