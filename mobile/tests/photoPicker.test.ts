import { waitFor } from "@testing-library/react-native";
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

function writeCameraFile(content: string) {
  pickerDirectory.create();
  const file = new File(pickerDirectory, "original.jpg");
  file.write(content);
  return file.uri;
}

beforeEach(() => {
  mockEncodeImage.mockImplementation(({ width, height }) => `${width}x${height}`);
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest
    .mocked(launchCameraAsync)
    .mockImplementation(async () => ({ assets: [{ uri: writeCameraFile("with EXIF") }] }));
});

test("a photo is encoded again at a smaller size", async () => {
  expect(await createPhotoPicker().pickPhoto("camera")).toEqual({ status: "picked", base64: "1350x1800" });
});

test("a photo that would not fit an AsyncStorage row is reduced further", async () => {
  mockEncodeImage.mockReturnValueOnce("A".repeat(1_500_000));

  expect(await createPhotoPicker().pickPhoto("camera")).toMatchObject({ base64: "1013x1350" });
});

test("the camera's file is deleted even if encoding fails", async () => {
  mockEncodeImage.mockImplementation(() => {
    throw new Error("Out of memory");
  });

  await expect(createPhotoPicker().pickPhoto("camera")).rejects.toThrow("Out of memory");

  expect(pickerDirectory.exists).toBe(false);
});

test("a refused camera permission is reported", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await createPhotoPicker().pickPhoto("camera")).toEqual({ status: "denied" });
});

test("a refused storage permission is reported", async () => {
  jest.mocked(launchCameraAsync).mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });

  expect(await createPhotoPicker().pickPhoto("camera")).toEqual({ status: "denied" });
});

describe("after the app was killed with the camera open", () => {
  test("the photo is given once", async () => {
    writeCameraFile("with EXIF");

    const { takeInterruptedPhoto } = createPhotoPicker();

    expect([await takeInterruptedPhoto(), await takeInterruptedPhoto()]).toEqual(["1350x1800", undefined]);
  });

  test("a cancelled capture gives no photo", async () => {
    writeCameraFile("");

    expect(await createPhotoPicker().takeInterruptedPhoto()).toBeUndefined();
  });

  test("the camera's file is deleted although nobody takes the photo", async () => {
    writeCameraFile("with EXIF");

    createPhotoPicker();

    await waitFor(() => expect(pickerDirectory.exists).toBe(false));
  });
});
