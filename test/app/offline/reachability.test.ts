import { QueryObserver } from "@tanstack/react-query";
import { buildEndpointQuery } from "../../../mobile/src/api/queries";
import { signUp } from "../../support/api";
import { waitUntil } from "../../support/wait";
import { loseRequest, sendOverHttp, setUpPhones } from "./support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();

test("any successful request ends an outage, and reloads what failed during it", async () => {
  const phone = await signInOnNewPhone(await signUp(server));
  const { client, queryClient, isServerReachable } = phone.getStore();
  const observer = new QueryObserver(queryClient, buildEndpointQuery(client, null, "listReminders", {}));
  phone.network.transport = loseRequest;
  observer.subscribe(() => {});
  await waitUntil(() => !isServerReachable.getValue());

  phone.network.transport = sendOverHttp;
  await client.callEndpoint("saveReminders", { body: { reminders: [] } });

  expect(isServerReachable.getValue()).toBe(true);
  await waitUntil(() => observer.getCurrentResult().isSuccess);
});
