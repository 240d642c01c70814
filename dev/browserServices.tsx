import { captureSvg, openPrintDialog } from './browserDocuments';
import {
  clearStoredData,
  createStoredControls,
  readStoredData,
  writeStoredData,
} from './browserStorage';
import { DEV_API_READY_EVENT } from './devApi';
import { insertGeneratedData } from './generatedData';
import { RooftopScene } from './RooftopScene';
import { insertSampleSites } from './sampleSites';

import type { Services } from '@/device/services';
import { createAppStores } from '@/stores/appStores';
import { createFakeCamera } from '@/test/fakes/fakeCamera';
import { createFakeControls } from '@/test/fakes/fakeControls';
import { throwIfStepFails } from '@/test/fakes/fakeDocuments';
import { createFakeServices } from '@/test/fakes/fakeServices';
import {
  createSqlJsConnection,
  createSqlJsDatabase,
  isWriteStatement,
} from '@/test/fakes/sqlJsConnection';

/** The test fakes, plus what a browser adds: persistence, a camera picture and a print dialog. */
export async function createBrowserServices(): Promise<Services> {
  const controls = createStoredControls();
  const stored = await readStoredData();
  const database = await createSqlJsDatabase(stored.databaseContent);
  let persistTimer: number | undefined;

  const fakes = createFakeServices(controls, database, (sql) => {
    if (!isWriteStatement(sql)) return;
    // The timer fires after the enclosing transaction, which is synchronous.
    window.clearTimeout(persistTimer);
    persistTimer = window.setTimeout(persistData);
  });
  stored.pdfs.forEach((pdf, path) => fakes.savedPdfs.set(path, pdf));

  function persistData(): Promise<void> {
    return writeStoredData(database, fakes.savedPdfs);
  }

  function insertData(insert: (services: Services) => void): Promise<void> {
    insert(
      createFakeServices(
        createFakeControls({ fixedTime: controls.getState().fixedTime }),
        database,
      ),
    );
    return persistData();
  }

  window.clearArcDev = {
    controls,
    sharedPdfs: fakes.sharedPdfs,
    queryDatabase: (sql) => createSqlJsConnection(database).getAllSync(sql, []),
    persistData,
    loadSampleSites: () => insertData(insertSampleSites),
    loadGeneratedData: (siteCount, userSlotCount) =>
      insertData((services) =>
        insertGeneratedData(createAppStores(services), siteCount, userSlotCount),
      ),
    resetData: clearStoredData,
  };
  window.parent.dispatchEvent(new Event(DEV_API_READY_EVENT));

  return {
    ...fakes,
    camera: createFakeCamera(controls, <RooftopScene controls={controls} />),

    async captureImage(view) {
      throwIfStepFails(controls, 'capture');
      return captureSvg(view as unknown as HTMLElement);
    },

    async sharePdf(uri) {
      await fakes.sharePdf(uri);
      openPrintDialog(fakes.sharedPdfs[fakes.sharedPdfs.length - 1].html);
    },
  };
}
