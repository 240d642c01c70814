import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '@/components/common/Button';
import { MAX_VERTEX_COUNT, MIN_VERTEX_COUNT } from '@/constants/limits';
import { useStores } from '@/context/StoresContext';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useAlignState } from '@/hooks/useStoreState';
import { selectCameraPose } from '@/stores/alignStore';
import { TOO_MANY_VERTICES } from '@/stores/outlineDraft';
import type { Site } from '@/types/site';
import { showToast } from '@/utils/toast';

export function TraceActions({ site }: { site: Site }): ReactElement {
  const { alignStore } = useStores();
  const { openRoute } = useScreenNavigation();
  const corners = useAlignState((state) => state.tracedCorners) ?? [];
  const hasBearing = useAlignState(
    (state) => state.mode === 'compass' && state.cameraAzDeg !== null,
  );

  function addCorner(): void {
    const pose = selectCameraPose(alignStore.getState());
    if (corners.length >= MAX_VERTEX_COUNT) showToast(TOO_MANY_VERTICES);
    else if (pose)
      alignStore.setState({
        tracedCorners: [...corners, { azDeg: pose.azDeg, elDeg: Math.max(0, pose.elDeg) }],
      });
  }

  function undoCorner(): void {
    alignStore.setState({ tracedCorners: corners.length > 0 ? corners.slice(0, -1) : null });
  }

  return (
    <ButtonRow>
      <Button
        label={corners.length > 0 ? 'Undo' : 'Cancel'}
        variant="secondary"
        onPress={undoCorner}
        style={styles.side}
      />
      <Button
        label={`Add ${corners.length + 1}`}
        icon="locate"
        isDisabled={!hasBearing}
        onPress={addCorner}
        style={styles.main}
      />
      <Button
        label="Review"
        variant="secondary"
        isDisabled={corners.length < MIN_VERTEX_COUNT}
        onPress={() => openRoute(`/sites/${site.id}/obstruction?source=trace`)}
        style={styles.side}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  side: { paddingHorizontal: 8 },
  main: { flex: 1 },
});
