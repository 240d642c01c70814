import type { FakeControls } from '@/test/fakes/fakeControls';
import type { FakePdf } from '@/test/fakes/fakeDocuments';

/** What the app's window offers to the workbench and to the end-to-end tests. */
export interface DevApi {
  controls: FakeControls;
  /** The handoffs passed to the share sheet since the page loaded. */
  sharedPdfs: FakePdf[];
  queryDatabase(sql: string): unknown[];
  /** Resolves when the stored copy of the data is current. */
  persistData(): Promise<void>;
  // These change the data behind the running app, so reload the page afterwards.
  loadSampleSites(): Promise<void>;
  loadGeneratedData(siteCount: number, userSlotCount: number): Promise<void>;
  resetData(): Promise<void>;
}

declare global {
  interface Window {
    clearArcDev?: DevApi;
  }
}

export const DEV_API_READY_EVENT = 'cleararc-dev-ready';
