import { Directory, File, Paths } from "expo-file-system";

import type { FileService } from "./file-service";

export const deviceFiles: FileService = {
  async getFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async writeFile(path, content) {
    const file = new File(Paths.document, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    // Both steps are synchronous, so no other write can use the temporary file between them.
    const temporaryFile = new File(Paths.cache, "incomplete-file");
    temporaryFile.write(content);
    temporaryFile.moveSync(file, { overwrite: true });
    return file.uri;
  },

  async listFiles(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(({ name, size }) => ({ name, byteCount: size ?? 0 })) : [];
  },

  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
