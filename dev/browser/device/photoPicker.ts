import { encodeWithinLimit, JPEG_QUALITY } from "../../../mobile/src/device/photoSize";
import type { PickPhoto } from "../../../mobile/src/device/types/photoPicker";
import { pickFile } from "./filePicker";

/** The file dialog stands in for the camera too. */
export const pickPhoto: PickPhoto = async () => {
  const result = await pickFile({ mediaTypes: ["image/*"], maxBytes: Infinity });
  if (result.status !== "picked") return { status: "cancelled" };

  const bitmap = await createImageBitmap(new Blob([new Uint8Array(result.bytes)]));
  const base64 = await encodeWithinLimit(bitmap, async (size) => {
    const canvas = Object.assign(document.createElement("canvas"), size);
    canvas.getContext("2d")!.drawImage(bitmap, 0, 0, size.width, size.height);
    return canvas.toDataURL("image/jpeg", JPEG_QUALITY).split(",")[1]!;
  });
  return { status: "picked", base64 };
};
