import type { FileService } from "@/services/files/file-service";

const openCache = () => caches.open("files");

async function listRequests(directory: string) {
  const requests = await (await openCache()).keys();
  return requests.filter((request) => new URL(request.url).pathname.startsWith(`/${directory}/`));
}

/** Stores files with the Cache API and hands them out as blob URLs. */
export const browserFiles: FileService = {
  async getFileUri(path) {
    const response = await caches.match(`/${path}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async writeFile(path, content) {
    const blob = new Blob([content]);
    await (await openCache()).put(`/${path}`, new Response(blob, { headers: { "Content-Length": String(blob.size) } }));
    return URL.createObjectURL(blob);
  },

  async listFiles(directory) {
    const files = (await listRequests(directory)).map(async (request) => ({
      name: request.url.slice(request.url.lastIndexOf("/") + 1),
      byteCount: Number((await caches.match(request))?.headers.get("Content-Length")),
    }));
    return Promise.all(files);
  },

  async deleteFile(path) {
    await (await openCache()).delete(`/${path}`);
  },

  async deleteDirectory(directory) {
    const cache = await openCache();
    for (const request of await listRequests(directory)) await cache.delete(request);
  },
};
