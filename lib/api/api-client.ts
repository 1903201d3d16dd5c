import { debounce } from "es-toolkit";
import createClient, { type Client } from "openapi-fetch";

import { ApiError } from "./api-error";
import type { ErrorBody, paths } from "./schema.gen";

/** The longest time without any data from the server. A large response can take longer on a slow connection. */
export const REQUEST_TIMEOUT_MS = 10_000;

/** A typed client whose methods reject with `ApiError` unless the response status is 2xx. */
export type ApiClient = Client<paths>;

export type SendRequest = (request: Request, options: { signal: AbortSignal }) => Promise<Response>;

interface ApiClientOptions {
  baseUrl: string;
  sendRequest: SendRequest;
  getToken: () => string | undefined;
  onUnauthorized?: (error: ApiError) => void;
}

export function createApiClient({ baseUrl, sendRequest, getToken, onUnauthorized }: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl,
    fetch: async (request) => {
      const token = getToken();
      if (token) request.headers.set("Authorization", `Bearer ${token}`);

      const response = await sendWithTimeout(sendRequest, request);
      if (response.ok) return response;

      const error = await readError(response);
      // A late 401 for a replaced token says nothing about the current session.
      if (error.code === "unauthorized" && token && token === getToken()) onUnauthorized?.(error);
      throw error;
    },
  });
}

/** Returns the response body of a route that always has one. */
export async function getBody<Body>(result: Promise<{ data?: Body; response: Response }>): Promise<NonNullable<Body>> {
  const { data, response } = await result;
  if (data == null) throw new ApiError("internal_error", `response with status ${response.status} has no body`);
  return data;
}

async function sendWithTimeout(sendRequest: SendRequest, request: Request): Promise<Response> {
  const controller = new AbortController();
  const restartTimeout = debounce(() => controller.abort(), REQUEST_TIMEOUT_MS);
  restartTimeout();
  try {
    const response = await sendRequest(request, { signal: controller.signal });
    // fetch resolves at the headers. Reading a clone applies the timeout and the error codes to the body too.
    const reader = response.clone().body?.getReader();
    do restartTimeout();
    while (reader && !(await reader.read()).done);
    return response;
  } catch (error) {
    throw new ApiError(controller.signal.aborted ? "timeout" : "network_error", `request failed: ${String(error)}`);
  } finally {
    restartTimeout.cancel();
  }
}

async function readError(response: Response): Promise<ApiError> {
  // A proxy in front of the server reports its own failures as HTML.
  if (!response.headers.get("Content-Type")?.startsWith("application/json")) {
    return new ApiError("service_unavailable", `response with status ${response.status} is not JSON`);
  }
  const { code, message, isAccountDeleted } = (await response.json()) as ErrorBody;
  const retryDelaySeconds = Number(response.headers.get("Retry-After"));
  return new ApiError(code, message, { isAccountDeleted, retryDelaySeconds });
}
