import { useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { showErrorToast } from '@/utils/toast';

/** Opens the share sheet for a saved PDF. Android throws on a second share, so that is ignored. */
export function useSharePdf(): (path: string, failureMessage: string) => Promise<void> {
  const { sharePdf, files } = useServices();
  const isSharingRef = useRef(false);

  return async (path, failureMessage) => {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    try {
      await sharePdf(files.getUri(path));
    } catch (error) {
      showErrorToast(failureMessage, error);
    } finally {
      isSharingRef.current = false;
    }
  };
}
