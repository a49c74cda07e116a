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
  body: EndpointInput<Endpoints[Name], "body">,
  params?: Record<string, string>,
) => Promise<EndpointResponse<Endpoints[Name]>>;

export function createEndpointCaller(apiUrl: string, token = ""): CallEndpoint {
  return async (name, body, params) => {
    const endpoint = endpoints[name];
    const response = await fetch(apiUrl + buildEndpointPath(endpoint, params), {
      method: endpoint.method,
      headers: { "Content-Type": "application/json", Authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`Sample data: ${name} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
}
