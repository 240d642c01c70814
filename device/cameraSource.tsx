import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getPermissionResult } from './permissions';
import type { CameraPreviewProps, CameraSource } from './services';

function CameraPreview({ onReady, onError }: CameraPreviewProps): ReactElement {
  // In a 3:4 view, the 4:3 ratio makes Android crop as iOS does.
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      ratio="4:3"
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const cameraSource: CameraSource = {
  requestPermission: async () => getPermissionResult(await Camera.requestCameraPermissionsAsync()),
  Preview: CameraPreview,
};
