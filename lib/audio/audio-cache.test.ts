import { createFakeFiles } from "@/test/fakes/fake-files";
import { createFakeServer } from "@/test/fakes/fake-server";

import { createAudioCache } from "./audio-cache";

const CONTENT_LENGTH = 1000;
const utterance = { text: "la maleta", lang: "es" };

function createCache(receivedByteCount: number) {
  const server = createFakeServer();
  const headers = { "Content-Length": String(CONTENT_LENGTH) };
  server.setHandler("GET /audio", () => new Response(new Uint8Array(receivedByteCount), { headers }));
  return createAudioCache(server.api, createFakeFiles(), "user");
}

test("stores a body that has the declared length", async () => {
  const cache = createCache(CONTENT_LENGTH);

  const { uri, byteCount } = await cache.downloadFile(utterance);

  expect(byteCount).toBe(CONTENT_LENGTH);
  expect(await cache.findFileUri(utterance)).toBe(uri);
});

test.each([0, 44, CONTENT_LENGTH - 1])("does not store a body that is truncated to %i bytes", async (byteCount) => {
  const cache = createCache(byteCount);

  await expect(cache.downloadFile(utterance)).rejects.toMatchObject({ code: "network_error" });
  expect(await cache.findFileUri(utterance)).toBeNull();
});
