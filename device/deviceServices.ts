import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openDatabaseSync } from 'expo-sqlite';
import { Linking } from 'react-native';

import { cameraSource } from './cameraSource';
import { captureImage } from './captureImage';
import { documentFiles } from './documentFiles';
import { headingSource } from './headingSource';
import { locationSource } from './locationSource';
import { motionSource } from './motionSource';
import type { Services } from './services';

const DATABASE_NAME = 'cleararc.db';
const KEEP_AWAKE_TAG = 'align';

export const deviceServices: Services = {
  openDatabase: () => openDatabaseSync(DATABASE_NAME),
  generateId: randomUUID,
  getCurrentTime: () => new Date(),
  getRegionCode: () => getLocales()[0].regionCode,
  getTimeZone: () => getCalendars()[0].timeZone,
  location: locationSource,
  heading: headingSource,
  motion: motionSource,
  camera: cameraSource,
  files: documentFiles,
  captureImage,

  async printPdf(html, { width, height, margin }) {
    // margins applies to iOS only; Android reads the @page rule. textZoom ignores its font scale.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    return uri;
  },

  sharePdf: (uri) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),

  pulseHaptics: () => void notificationAsync(NotificationFeedbackType.Success),

  keepScreenAwake() {
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG);
  },

  openSystemSettings: () => void Linking.openSettings(),
};
