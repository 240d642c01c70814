import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';

import { useSharePdf } from './useSharePdf';

import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import type { Handoff } from '@/pdf/handoff';
import { buildHandoffHtml } from '@/pdf/handoffHtml';
import { getPageFormat } from '@/pdf/pageFormat';
import type { Site } from '@/types/site';
import { applyTimeout } from '@/utils/timeout';
import { showErrorToast, showToast } from '@/utils/toast';

interface CreatePdfOptions {
  site: Site;
  handoff: Handoff;
  /** Resolves to the chart as a PNG in base64. */
  captureChart: () => Promise<string>;
  onSaved: () => void;
}

/** Android's print web view has no load-error handler. */
const PRINT_TIMEOUT_MS = 30_000;

export function useCreatePdf(options: CreatePdfOptions): {
  isCreating: boolean;
  createPdf: () => Promise<void>;
} {
  const { site, handoff, captureChart, onSaved } = options;
  const services = useServices();
  const { pdfArchive } = useStores();
  const navigation = useNavigation();
  const sharePdf = useSharePdf();
  const [isCreating, setIsCreating] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function savePdf(): Promise<string> {
    const page = getPageFormat(services.getRegionCode());
    const html = buildHandoffHtml(handoff, await captureChart(), page);
    const temporaryUri = await applyTimeout(services.printPdf(html, page), PRINT_TIMEOUT_MS);
    return pdfArchive.savePdf(site, temporaryUri);
  }

  async function createPdf(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsCreating(true);
    try {
      const path = await savePdf();
      onSaved();
      // A cancelled share looks like a completed one, so this never says "sent".
      showToast('PDF created');
      setIsCreating(false);
      if (navigation.isFocused()) {
        await sharePdf(
          path,
          'PDF created, but sharing failed. It is in Settings, under Saved PDFs',
        );
      }
    } catch (error) {
      showErrorToast('Could not create the PDF. Nothing was saved', error);
    } finally {
      isRunningRef.current = false;
      setIsCreating(false);
    }
  }

  return { isCreating, createPdf };
}
