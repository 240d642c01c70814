import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FakeControls } from './fakeControls';

import type { CameraPreviewProps, CameraSource } from '@/device/services';

export function createFakeCamera(controls: FakeControls, picture: ReactNode = null): CameraSource {
  function FakePreview({ onReady, onError }: CameraPreviewProps): ReactElement {
    useEffect(() => {
      const { camera } = controls.getState();
      if (camera === 'mountError') onError();
      else if (camera !== 'hang') onReady();
    }, [onReady, onError]);

    return (
      <View testID="camera-preview" style={StyleSheet.absoluteFill}>
        {picture}
      </View>
    );
  }

  return {
    async requestPermission() {
      const { camera } = controls.getState();
      return camera === 'denied' || camera === 'blocked' ? camera : 'granted';
    },
    Preview: FakePreview,
  };
}
