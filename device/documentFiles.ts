import { Directory, File, Paths } from 'expo-file-system';

import type { DocumentFiles } from './services';

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const documentFiles: DocumentFiles = {
  listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        path: `${directoryPath}/${file.name}`,
        modifiedAt: new Date(file.lastModified ?? 0),
      }));
  },

  async importFile(temporaryUri, path) {
    try {
      const destination = new File(Paths.document, path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(temporaryUri).move(destination);
    } finally {
      // move() repoints its receiver at the destination, so this needs a new File.
      deleteIfPresent(new File(temporaryUri));
    }
  },

  deleteFile: (path) => deleteIfPresent(new File(Paths.document, path)),

  getUri: (path) => new File(Paths.document, path).uri,
};
