import {
  buildEndpointPath,
  endpoints,
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
  type Endpoints,
} from "@inchstones/core";

export type CallEndpoint = <Name extends EndpointName>(
  name: Name,
  params?: Record<string, string>,
  body?: EndpointInput<Endpoints[Name], "body"> | Blob,
) => Promise<EndpointResponse<Endpoints[Name]>>;

export type DurationListener = (name: EndpointName, durationMs: number) => void;

export function buildHeaders(token: string): Record<string, string> {
  return { authorization: `Bearer ${token}`, "content-type": "application/json" };
}

/** `onDuration` gets the time to the last byte of each response. */
export function createApiClient(
  serverUrl: string,
  token: string,
  onDuration?: DurationListener,
): CallEndpoint {
  return async (name, params, body) => {
    const endpoint = endpoints[name];
    const startTime = performance.now();
    const response = await fetch(serverUrl + buildEndpointPath(endpoint, params), {
      method: endpoint.method,
      headers: { ...buildHeaders(token), ...(body instanceof Blob && { "content-type": body.type }) },
      body: body instanceof Blob ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${name} returned ${response.status}: ${text}`);
    onDuration?.(name, performance.now() - startTime);
    return text && "response" in endpoint ? JSON.parse(text) : undefined;
  };
}
