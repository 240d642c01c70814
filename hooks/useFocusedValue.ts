import { useIsFocused } from 'expo-router';

import { useLastDefined } from './useLastDefined';

/** Follows value only while the screen has focus, so that a covered list does not render. */
export function useFocusedValue<Value>(value: Value): Value {
  return useLastDefined(useIsFocused() ? value : undefined) ?? value;
}
