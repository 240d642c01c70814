import type { ReactElement } from 'react';

import { MessageScreen } from '@/components/common/MessageScreen';
import { NewerSchemaError } from '@/database/prepareDatabase';
import { getErrorMessage } from '@/utils/text';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactElement {
  const isNewer = error instanceof NewerSchemaError;
  return (
    <MessageScreen
      icon={isNewer ? 'arrow-up-circle-outline' : 'server-outline'}
      title={isNewer ? 'Update ClearArc to open your sites' : 'Your sites could not be opened'}
      message={
        isNewer
          ? 'They were saved by a newer version of the app. Nothing has been changed.'
          : 'Nothing has been deleted. Check that the phone has free storage, then try again.'
      }
      detail={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
