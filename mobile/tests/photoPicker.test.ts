import { Directory, File, Paths } from "expo-file-system";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { createPhotoPicker } from "../src/device/phone/photoPicker";

jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const mockEncodeImage = jest.fn();
jest.mock("expo-image-manipulator", () => {
  const createContext = (size) => ({
    resize: createContext,
    release() {},
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async () => ({ base64: mockEncodeImage(size) }),
    }),
  });
  return {
    SaveFormat: { JPEG: "jpeg" },
    ImageManipulator: { manipulate: () => createContext({ width: 3000, height: 4000 }) },
  };
});

const pickerDirectory = new Directory(Paths.cache, "ImagePicker");

beforeEach(() => {
  mockEncodeImage.mockImplementation(({ width, height }) => `${width}x${height}`);
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchCameraAsync).mockImplementation(async () => {
    pickerDirectory.create();
    const original = new File(pickerDirectory, "original.jpg");
    original.write("with EXIF");
    return { assets: [{ uri: original.uri }] };
  });
});

test("a photo is encoded again at a smaller size", async () => {
  expect(await createPhotoPicker()("camera")).toEqual({ status: "picked", base64: "1350x1800" });
});

test("a photo that would not fit an AsyncStorage row is reduced further", async () => {
  mockEncodeImage.mockReturnValueOnce("A".repeat(1_500_000));

  expect(await createPhotoPicker()("camera")).toMatchObject({ base64: "1013x1350" });
});

test("the camera's file is deleted even if encoding fails", async () => {
  mockEncodeImage.mockImplementation(() => {
    throw new Error("Out of memory");
  });

  await expect(createPhotoPicker()("camera")).rejects.toThrow("Out of memory");

  expect(pickerDirectory.exists).toBe(false);
});

test("a refused camera permission is reported", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await createPhotoPicker()("camera")).toEqual({ status: "denied" });
});
