import { familySync, GLIBC } from "detect-libc";
import koffi from "koffi";

/** From malloc.h. See mallopt(3). */
const M_MMAP_THRESHOLD = -3;
const M_ARENA_MAX = -8;
const TRIM_INTERVAL_MS = 1000;

/**
 * By default glibc keeps the blocks that each thread frees, which after a few photos is hundreds of megabytes.
 * A fixed threshold returns large ones to the system at once, and malloc_trim(3) returns the others.
 */
export function configureAllocator(): void {
  if (familySync() !== GLIBC) return;
  const libc = koffi.load("libc.so.6");
  const setOption = libc.func("int mallopt(int, int)");
  const trimHeap = libc.func("int malloc_trim(size_t)");
  setOption(M_MMAP_THRESHOLD, 256 * 1024);
  setOption(M_ARENA_MAX, 2);
  setInterval(() => trimHeap(0), TRIM_INTERVAL_MS).unref();
}
