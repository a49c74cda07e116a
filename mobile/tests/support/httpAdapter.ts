import { once } from "node:events";
import { request } from "node:http";
import axios, { AxiosError } from "axios";

/** An axios adapter over node:http. Under jest-expo, the default adapters reach no real server. */
export async function sendToTestServer(serverUrl: string, config) {
  const url = axios.getUri({ ...config, baseURL: serverUrl });
  const [incoming] = await once(
    request(url, { method: config.method, headers: config.headers.toJSON(), agent: false }).end(config.data),
    "response",
  );
  const data = Buffer.concat(await incoming.toArray()).toString();
  const response = { status: incoming.statusCode, statusText: "", headers: incoming.headers, data, config };
  if (response.status >= 400)
    throw new AxiosError(`Status ${response.status}`, undefined, config, null, response);
  return response;
}
