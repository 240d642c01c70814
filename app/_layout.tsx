import { type ErrorBoundaryProps, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from '@/components/common/MessageScreen';
import { useColorTokens } from '@/context/ColorTokensContext';

/** Puts the Sites list under any screen that a link opens. */
export const unstable_settings = { anchor: '(drawer)' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessageScreen
      icon="construct-outline"
      title="Something went wrong"
      message="This screen could not be shown. Everything you saved is safe."
      detail={error.message}
      action={{ label: 'Try again', icon: 'refresh', onPress: () => void retry() }}
    />
  );
}

export default function RootLayout(): ReactElement {
  const colors = useColorTokens();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.page },
        // From iOS 26 the back gesture starts anywhere by default, and would take the chart's pans.
        fullScreenGestureEnabled: false,
      }}
    />
  );
}
