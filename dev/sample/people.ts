import { createApiClient, type CallEndpoint } from "../apiClient";
import { PEOPLE, SAMPLE_PASSWORD, type PersonKey } from "./content";

export interface SamplePerson {
  id: string;
  email: string;
  callEndpoint: CallEndpoint;
  /** Waits for the next code that is mailed to this person. */
  takeMailedCode(): Promise<string>;
}

export type SamplePeople = Record<PersonKey, SamplePerson>;

export function getSampleEmail(key: string): string {
  return `${key}@example.com`;
}

export async function signUpPeople(
  apiUrl: string,
  takeMailedCode: (email: string) => Promise<string>,
): Promise<SamplePeople> {
  const entries = Object.entries(PEOPLE).map(
    async ([key, { displayName }]): Promise<[string, SamplePerson]> => {
      const email = getSampleEmail(key);
      const { token, user } = await createApiClient(apiUrl, "")(
        "signUp",
        {},
        {
          email,
          password: SAMPLE_PASSWORD,
          displayName,
          isAdult: true,
        },
      );
      const callEndpoint = createApiClient(apiUrl, token);
      await callEndpoint("confirmEmail", {}, { code: await takeMailedCode(email) });
      return [key, { id: user.id, email, callEndpoint, takeMailedCode: () => takeMailedCode(email) }];
    },
  );
  return Object.fromEntries(await Promise.all(entries)) as SamplePeople;
}
