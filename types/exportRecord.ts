export interface ExportRecord {
  id: string;
  siteId: string;
  createdAt: string;
  /** Relative to the documents directory, because iOS moves the app container on update. */
  fileUri: string;
  slotIds: string[];
}
