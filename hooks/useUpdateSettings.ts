import { useStores } from '@/context/StoresContext';
import type { Settings } from '@/types/settings';
import { attemptWrite } from '@/utils/toast';

/** The returned function reports a failure in a toast and returns whether the write succeeded. */
export function useUpdateSettings(): (changes: Partial<Settings>) => boolean {
  const { updateSettings } = useStores().settingsStore.getState();
  return (changes) => attemptWrite(() => updateSettings(changes), 'Could not save the setting');
}
