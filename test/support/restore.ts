import { createClient, readSuccessBody, type ApiServer, type TestUser } from "./api";

/** Gives each of `users` a new token on `server`, in place. */
export async function signInAgain(server: ApiServer, ...users: TestUser[]) {
  for (const user of users) {
    const { email, password } = user;
    const { token } = await readSuccessBody(createClient(server).post("/auth/signin", { email, password }));
    Object.assign(user, createClient(server, token), { token });
  }
}
