import fc from "fast-check";
import { formatUuid } from "../src/models/formatUuid";

test("formatUuid returns the text of the UUID at any offset", () => {
  fc.assert(
    fc.property(fc.uuid(), fc.uint8Array(), (uuid, precedingBytes) => {
      const bytes = Uint8Array.from([...precedingBytes, ...Buffer.from(uuid.replaceAll("-", ""), "hex")]);

      expect(formatUuid(new DataView(bytes.buffer), precedingBytes.length)).toBe(uuid);
    }),
    { seed: 1 },
  );
});
