import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useColorTokens } from '@/context/ColorTokensContext';
import { useServices } from '@/context/ServicesContext';
import { layout } from '@/styles/layout';

const READY_TIMEOUT_MS = 8000;

/** The camera's picture. Its error event misses some failures, so a slow start counts as one too. */
export function CameraPreview({ onFailure }: { onFailure: () => void }): ReactElement {
  const { Preview } = useServices().camera;
  const colors = useColorTokens();
  const [isReady, setIsReady] = useState(false);
  const handleReady = useCallback(() => setIsReady(true), []);

  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(onFailure, READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, onFailure]);

  return (
    <>
      <Preview onReady={handleReady} onError={onFailure} />
      {!isReady && (
        <View style={[layout.overlay, layout.centered]}>
          <ActivityIndicator aria-label="Starting the camera" size="large" color={colors.onFill} />
        </View>
      )}
    </>
  );
}
