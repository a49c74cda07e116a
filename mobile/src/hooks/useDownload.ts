import { buildEndpointPath, endpoints, type EndpointName, type Endpoints } from "@inchstones/core";
import axios from "axios";
import type { ApiInput } from "../api/client";
import { RequestError } from "../api/requestError";
import { buildRequestHeaders } from "../api/requestHeaders";
import { useAccount, useCredentials } from "../auth/AccountProvider";
import { useDevice } from "../device/DeviceContext";
import { StalledTransferError } from "../device/stallTimeout";
import { t } from "../i18n";

export type DownloadName = {
  [Name in EndpointName]: Endpoints[Name] extends { download: string } ? Name : never;
}[EndpointName];

type ShareDownload = <Name extends DownloadName>(
  name: Name,
  input: ApiInput<Name>,
  fileName: string,
  /** Replaces the endpoint's `download`. */
  mediaType?: string,
) => Promise<void>;

/** Returns a function that streams an endpoint's file to the share sheet. */
export function useDownload(): ShareDownload {
  const { apiUrl, documents } = useDevice();
  const { client } = useAccount();
  const { token } = useCredentials();

  return async (name, input, fileName, mediaType) => {
    // A native download reports no status, so an ordinary request first detects a lost connection or a 401.
    await client.callEndpoint("getAccount", {});

    const endpoint = endpoints[name];
    const { params, query } = input as { params?: Record<string, string>; query?: unknown };
    const url = axios.getUri({ baseURL: apiUrl, url: buildEndpointPath(endpoint, params), params: query });
    try {
      await documents.shareDownload(
        { fileName, mimeType: mediaType ?? endpoint.download },
        url,
        buildRequestHeaders(token),
      );
    } catch (error) {
      if (error instanceof StalledTransferError)
        throw new RequestError("timeout", t("unsent.request.downloadStalled"));
      throw new RequestError("network", t("unsent.request.downloadFailed"));
    }
  };
}
