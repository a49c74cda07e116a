import { ServiceError } from "./serviceError";

interface SelfRevokingWrite {
  write(): Promise<void>;
  /** Must be true only for a caller who did this themselves, so that strangers still get 403. */
  isAlreadyDone(): Promise<boolean>;
}

/** Runs a write that ends the caller's own permission to make it, so that a retry succeeds instead of getting 403. */
export async function acceptRepeatedWrite({ write, isAlreadyDone }: SelfRevokingWrite): Promise<void> {
  try {
    await write();
  } catch (error) {
    const isForbidden = error instanceof ServiceError && error.code === "forbidden";
    if (!isForbidden || !(await isAlreadyDone())) throw error;
  }
}
