import type { PermissionResponse } from 'expo';

import type { PermissionResult } from './services';

export function getPermissionResult({
  granted,
  canAskAgain,
}: PermissionResponse): PermissionResult {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
