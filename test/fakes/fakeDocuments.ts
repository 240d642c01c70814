import { type FakeControls, type FakeControlValues, getFakeTime } from './fakeControls';

import type { Services } from '@/device/services';

/** A fake PDF holds the HTML from which it was printed. */
export interface FakePdf {
  html: string;
  modifiedAt: Date;
}

export interface FakeDocuments extends Pick<Services, 'files' | 'printPdf' | 'sharePdf'> {
  /** The documents directory, by relative path. */
  savedPdfs: Map<string, FakePdf>;
  temporaryPdfs: Map<string, FakePdf>;
  sharedPdfs: FakePdf[];
}

export function throwIfStepFails(
  controls: FakeControls,
  step: FakeControlValues['exportFailure'],
): void {
  if (controls.getState().exportFailure === step) throw new Error(`Simulated ${step} failure`);
}

export function createFakeDocuments(controls: FakeControls): FakeDocuments {
  const savedPdfs = new Map<string, FakePdf>();
  const temporaryPdfs = new Map<string, FakePdf>();
  const sharedPdfs: FakePdf[] = [];
  let printCount = 0;

  return {
    savedPdfs,
    temporaryPdfs,
    sharedPdfs,

    async printPdf(html) {
      throwIfStepFails(controls, 'print');
      if (controls.getState().exportFailure === 'printHang') await new Promise(() => {});
      const uri = `cache/${++printCount}.pdf`;
      temporaryPdfs.set(uri, { html, modifiedAt: getFakeTime(controls) });
      return uri;
    },

    async sharePdf(uri) {
      throwIfStepFails(controls, 'share');
      const pdf = savedPdfs.get(uri);
      if (!pdf) throw new Error(`No file at ${uri}`);
      sharedPdfs.push(pdf);
    },

    files: {
      listFiles: () => [...savedPdfs].map(([path, { modifiedAt }]) => ({ path, modifiedAt })),

      async importFile(temporaryUri, path) {
        const pdf = temporaryPdfs.get(temporaryUri);
        temporaryPdfs.delete(temporaryUri);
        throwIfStepFails(controls, 'move');
        if (!pdf || savedPdfs.has(path)) throw new Error(`Cannot move ${temporaryUri} to ${path}`);
        savedPdfs.set(path, pdf);
      },

      deleteFile: (path) => void savedPdfs.delete(path),

      getUri: (path) => path,
    },
  };
}
