import { useState } from 'react';

import { useConfirmations } from './useConfirmations';
import { useSharePdf } from './useSharePdf';

import { useStores } from '@/context/StoresContext';
import { getFileName } from '@/pdf/pdfPaths';
import type { SavedPdf } from '@/stores/pdfArchive';
import { attemptWrite } from '@/utils/toast';

export interface SavedPdfActions {
  onShare: (pdf: SavedPdf) => void;
  onDelete: (pdf: SavedPdf) => void;
}

interface SavedPdfs {
  pdfs: SavedPdf[];
  reloadPdfs: () => void;
  actions: SavedPdfActions;
}

/** The PDFs of one site, or all of them if siteId is undefined. */
export function useSavedPdfs(siteId?: string): SavedPdfs {
  const { pdfArchive } = useStores();
  const { confirmPdfDeletion } = useConfirmations();
  const sharePdf = useSharePdf();
  const listPdfs = (): SavedPdf[] =>
    siteId ? pdfArchive.listSitePdfs(siteId) : pdfArchive.listAllPdfs();
  const [pdfs, setPdfs] = useState(listPdfs);
  const reloadPdfs = (): void => setPdfs(listPdfs());

  function deletePdf(path: string): void {
    if (attemptWrite(() => pdfArchive.deletePdf(path), 'Could not delete the PDF')) reloadPdfs();
  }

  return {
    pdfs,
    reloadPdfs,
    actions: {
      // The reload shows a file that went missing since the list was read.
      onShare: ({ path }) => void sharePdf(path, 'Could not share the PDF').then(reloadPdfs),
      onDelete: ({ path, isMissing }) =>
        isMissing ? deletePdf(path) : confirmPdfDeletion(getFileName(path), () => deletePdf(path)),
    },
  };
}
