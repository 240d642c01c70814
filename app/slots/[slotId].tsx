import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SlotEditor } from '@/components/catalog/SlotEditor';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useSlotState } from '@/hooks/useStoreState';

export default function EditSlotScreen(): ReactElement {
  const { slotId } = useLocalSearchParams<{ slotId: string }>();
  const slot = useLastDefined(useSlotState((state) => state.slots.find(({ id }) => id === slotId)));
  if (slot?.id !== slotId || slot.builtIn) {
    return (
      <NotFoundScreen
        title="Slot not found"
        message="Only your own slots can be edited, and this one may have been deleted."
      />
    );
  }
  return <SlotEditor key={slot.id} slot={slot} />;
}
