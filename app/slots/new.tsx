import type { ReactElement } from 'react';

import { SlotEditor } from '@/components/catalog/SlotEditor';

export default function NewSlotScreen(): ReactElement {
  return <SlotEditor />;
}
