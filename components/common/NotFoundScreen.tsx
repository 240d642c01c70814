import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <MessageScreen
      icon="help-circle-outline"
      title={title}
      message={message}
      action={{ label: 'Go to Sites', onPress: () => router.dismissTo('/') }}
    />
  );
}
