import {
  deleteExportRecord,
  insertExportRecord,
  listExportRecords,
} from '@/database/exportRepository';
import type { DatabaseConnection, Services } from '@/device/services';
import { createPdfPath, PDF_DIRECTORY } from '@/pdf/pdfPaths';
import type { Site } from '@/types/site';

export interface SavedPdf {
  /** Relative to the documents directory. */
  path: string;
  createdAt: Date;
  /** True if a record remains but its file does not. */
  isMissing: boolean;
}

/** The saved PDF files and their export records. It holds no state: files can change outside the app. */
export interface PdfArchive {
  /** Every file, newest first, including those of deleted sites. */
  listAllPdfs: () => SavedPdf[];
  listSitePdfs: (siteId: string) => SavedPdf[];
  /** Resolves to the new path. After a rejection neither a file nor a record remains. */
  savePdf: (site: Site, temporaryUri: string) => Promise<string>;
  deletePdf: (path: string) => void;
}

export function createPdfArchive(database: DatabaseConnection, services: Services): PdfArchive {
  const { files } = services;
  const listPaths = (): string[] => files.listFiles(PDF_DIRECTORY).map((file) => file.path);

  return {
    listAllPdfs: () =>
      files
        .listFiles(PDF_DIRECTORY)
        .map((file) => ({ path: file.path, createdAt: file.modifiedAt, isMissing: false }))
        .sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime()),

    listSitePdfs(siteId) {
      const paths = new Set(listPaths());
      return listExportRecords(database, siteId).map(({ fileUri, createdAt }) => ({
        path: fileUri,
        createdAt: new Date(createdAt),
        isMissing: !paths.has(fileUri),
      }));
    },

    async savePdf(site, temporaryUri) {
      const now = services.getCurrentTime();
      const path = createPdfPath(site.name, now, listPaths());
      await files.importFile(temporaryUri, path);
      try {
        insertExportRecord(database, {
          id: services.generateId(),
          siteId: site.id,
          createdAt: now.toISOString(),
          fileUri: path,
          slotIds: site.pinnedSlotIds,
        });
      } catch (error) {
        files.deleteFile(path);
        throw error;
      }
      return path;
    },

    deletePdf(path) {
      // The file goes last because its deletion cannot be rolled back.
      database.withTransactionSync(() => {
        deleteExportRecord(database, path);
        files.deleteFile(path);
      });
    },
  };
}
