import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { NavigationRow } from '@/components/common/NavigationRow';
import { Notice } from '@/components/common/Notice';
import { TraceDrawing } from '@/components/drawings/AlignDrawings';
import { MAX_OUTLINE_COUNT } from '@/constants/limits';
import { useStores } from '@/context/StoresContext';
import { useAlignState, useShowDialog } from '@/hooks/useStoreState';
import { TOO_MANY_OUTLINES } from '@/stores/outlineDraft';
import type { Site } from '@/types/site';
import { showToast } from '@/utils/toast';

const INSTRUCTIONS =
  'Hold the phone where the dish will be. Put the crosshair on each corner of the skyline in turn, and tap Add.';
const CAVEAT = 'The trace is only as good as the compass.';

export function TraceCard({ site }: { site: Site }): ReactElement {
  const { alignStore } = useStores();
  const showDialog = useShowDialog();
  const isTracing = useAlignState((state) => state.tracedCorners !== null);

  function introduceTrace(): void {
    if (site.outlines.length >= MAX_OUTLINE_COUNT) {
      showToast(`${TOO_MANY_OUTLINES}. Remove one to trace another`);
      return;
    }
    showDialog({
      title: 'Trace the skyline',
      illustration: <TraceDrawing />,
      message: `${INSTRUCTIONS} ${CAVEAT}`,
      actions: [
        { label: 'Start tracing', onPress: () => alignStore.setState({ tracedCorners: [] }) },
      ],
      dismissLabel: 'Cancel',
    });
  }

  if (isTracing) return <Notice title={CAVEAT} message={INSTRUCTIONS} />;
  return (
    <Card isFlush>
      <NavigationRow
        icon="analytics-outline"
        label="Trace the skyline"
        detail="Mark its corners with the crosshair"
        onPress={introduceTrace}
      />
    </Card>
  );
}
