const encoder = new TextEncoder();

export function countUtf8Bytes(text: string): number {
  return encoder.encode(text).length;
}
