import { delay } from "es-toolkit";

import { createErrorResponse } from "@/test/fakes/fake-server";

import { createApiClient, REQUEST_TIMEOUT_MS, type SendRequest } from "./api-client";

function createTestClient(sendRequest: SendRequest, getToken = () => "token") {
  const onUnauthorized = jest.fn();
  return {
    api: createApiClient({ baseUrl: "http://localhost", sendRequest, getToken, onUnauthorized }),
    onUnauthorized,
  };
}

// Streams deliver their chunks in microtasks.
test("sends the token as a Bearer header", async () => {
  const sendRequest = jest.fn(async (_request: Request) => Response.json({}));

  await createTestClient(sendRequest).api.GET("/me");

  expect(sendRequest.mock.lastCall?.[0].headers.get("Authorization")).toBe("Bearer token");
});

test("rejects with the server's error code", async () => {
  const { api } = createTestClient(async () => createErrorResponse(429, "rate_limited"));

  await expect(api.GET("/me")).rejects.toMatchObject({ code: "rate_limited" });
});

test("reports an HTML error page as service_unavailable", async () => {
  const { api } = createTestClient(async () => new Response("<h1>Bad Gateway</h1>", { status: 502 }));

  await expect(api.GET("/me")).rejects.toMatchObject({ code: "service_unavailable" });
});

test("rejects with timeout after 10 seconds without a response", async () => {
  const { api } = createTestClient(
    (_, { signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
  );

  const assertion = expect(api.GET("/me")).rejects.toMatchObject({ code: "timeout" });
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  await assertion;
});

/** Responds with one chunk of the body per `intervalMs`. */
function createSlowSender(chunks: string[], intervalMs: number): SendRequest {
  return async (_, { signal }) => {
    const body = new ReadableStream({
      async pull(controller) {
        await delay(intervalMs, { signal });
        controller.enqueue(new TextEncoder().encode(chunks.shift()));
        if (chunks.length === 0) controller.close();
      },
    });
    return new Response(body);
  };
}

test("accepts a body that keeps arriving for longer than the timeout", async () => {
  const { api } = createTestClient(createSlowSender(['{"level"', ":", '"A2"}'], REQUEST_TIMEOUT_MS - 1));

  const assertion = expect(api.GET("/me")).resolves.toMatchObject({ data: { level: "A2" } });
  await jest.advanceTimersByTimeAsync(3 * REQUEST_TIMEOUT_MS);

  await assertion;
});

test("rejects with timeout when the body stops arriving", async () => {
  const { api } = createTestClient(createSlowSender(["{}"], REQUEST_TIMEOUT_MS + 1));

  const assertion = expect(api.GET("/me")).rejects.toMatchObject({ code: "timeout" });
  await jest.advanceTimersByTimeAsync(3 * REQUEST_TIMEOUT_MS);

  await assertion;
});

test("rejects with network_error when the connection drops during the body", async () => {
  const body = new ReadableStream({ pull: (controller) => controller.error(new Error("connection reset")) });
  const { api } = createTestClient(async () => new Response(body));

  await expect(api.GET("/me")).rejects.toMatchObject({ code: "network_error" });
});

test("reports a 401 for the current token", async () => {
  const { api, onUnauthorized } = createTestClient(async () => createErrorResponse(401, "unauthorized"));

  await expect(api.GET("/me")).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("does not report a 401 for a token that was replaced during the request", async () => {
  const getToken = jest.fn().mockReturnValueOnce("old token").mockReturnValue("new token");
  const { api, onUnauthorized } = createTestClient(async () => createErrorResponse(401, "unauthorized"), getToken);

  await expect(api.GET("/me")).rejects.toThrow();

  expect(onUnauthorized).not.toHaveBeenCalled();
});
