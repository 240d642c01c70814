import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { MotionSample, TrueHeadingSample } from '@/types/heading';
import type { GeoPosition } from '@/types/sky';

export type SqlValue = string | number | null;
export type Unsubscribe = () => void;

/** "blocked" means that the system no longer shows the prompt, so only its settings can grant. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

/** A subset of expo-sqlite's synchronous API. Its asynchronous transactions are not isolated. */
export interface DatabaseConnection {
  execSync(sql: string): void;
  runSync(sql: string, params: SqlValue[]): unknown;
  getAllSync<Row>(sql: string, params: SqlValue[]): Row[];
  withTransactionSync(task: () => void): void;
  closeSync(): void;
}

export interface LocationFix extends GeoPosition {
  accuracyM: number | null;
}

export interface LocationSource {
  isEnabled(): Promise<boolean>;
  requestPermission(): Promise<PermissionResult>;
  /** May never settle. */
  getFix(): Promise<LocationFix>;
}

export interface HeadingSource {
  /** Emits the top edge's true heading, or null when it becomes invalid. May emit nothing. */
  watchTrueHeading(listener: (sample: TrueHeadingSample | null) => void): Unsubscribe;
}

export interface MotionSource {
  hasCompass(): Promise<boolean>;
  watchMotion(listener: (sample: MotionSample) => void): Unsubscribe;
}

export interface CameraPreviewProps {
  onReady: () => void;
  onError: () => void;
}

export interface CameraSource {
  requestPermission(): Promise<PermissionResult>;
  /** Fills a 3:4 parent. The camera runs while this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}

/** Lengths are in points (1/72 inch). */
export interface PageFormat {
  width: number;
  height: number;
  margin: number;
}

export interface StoredFile {
  /** Relative to the documents directory. */
  path: string;
  modifiedAt: Date;
}

/** Every path is relative to the documents directory. */
export interface DocumentFiles {
  listFiles(directory: string): StoredFile[];
  /** Rejects if path exists. The temporary file is gone afterwards in either case. */
  importFile(temporaryUri: string, path: string): Promise<void>;
  /** Does nothing if path does not exist. */
  deleteFile(path: string): void;
  getUri(path: string): string;
}

/** Everything that the app needs from the phone. Each entry point passes one to AppRoot. */
export interface Services {
  openDatabase(): DatabaseConnection;
  generateId(): string;
  getCurrentTime(): Date;
  getRegionCode(): string | null;
  getTimeZone(): string | null;
  location: LocationSource;
  heading: HeadingSource;
  motion: MotionSource;
  camera: CameraSource;
  files: DocumentFiles;
  /** Resolves to a PNG in base64. The view must be on the screen and not collapsable. */
  captureImage(view: View): Promise<string>;
  /** Resolves to the URI of a temporary file. May never settle on Android. */
  printPdf(html: string, page: PageFormat): Promise<string>;
  /** Also resolves if the user cancels. */
  sharePdf(uri: string): Promise<void>;
  pulseHaptics(): void;
  keepScreenAwake(): Unsubscribe;
  openSystemSettings(): void;
}
