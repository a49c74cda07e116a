import type { PickFile } from "../../../mobile/src/device/types/filePicker";

export const pickFile: PickFile = async ({ mediaTypes, maxBytes }) => {
  const input = Object.assign(document.createElement("input"), { type: "file", accept: mediaTypes.join() });
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });

  const file = input.files?.[0];
  if (!file) return { status: "cancelled" };
  if (file.size > maxBytes) return { status: "too-large" };
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { status: "picked", fileName: file.name, mediaType: file.type || undefined, bytes };
};
