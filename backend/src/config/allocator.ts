import { familySync, GLIBC } from "detect-libc";
import koffi from "koffi";

/** From malloc.h. See mallopt(3). */
const M_MMAP_THRESHOLD = -3;
const M_ARENA_MAX = -8;

/**
 * By default glibc keeps the large blocks that each thread frees, which after a few photos is hundreds of megabytes.
 * A fixed threshold returns them to the system at once.
 */
export function configureAllocator(): void {
  if (familySync() !== GLIBC) return;
  const mallopt = koffi.load("libc.so.6").func("int mallopt(int, int)");
  mallopt(M_MMAP_THRESHOLD, 256 * 1024);
  mallopt(M_ARENA_MAX, 2);
}
