import { readSuccessBody, type TestUser } from "./api";

export async function requestGoalAccess(user: TestUser, childId: string) {
  const path = `/children/${childId}/access-requests`;
  await readSuccessBody(user.post(path));
  return (await readSuccessBody(user.get(path))).requests[0];
}
