import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '@/components/common/Button';
import { Deferred } from '@/components/common/Deferred';
import { LinkButton } from '@/components/common/LinkButton';
import { Notice } from '@/components/common/Notice';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SiteRoute, type SiteScreenProps } from '@/components/common/SiteRoute';
import { AddOutlineCard } from '@/components/obstruction/AddOutlineCard';
import { MeasurementScreen } from '@/components/obstruction/MeasurementScreen';
import type { MeasurementTool } from '@/components/obstruction/measurementTools';
import { OutlineCard } from '@/components/obstruction/OutlineCard';
import { OutlineChart } from '@/components/obstruction/OutlineChart';
import { useStores } from '@/context/StoresContext';
import { insertGreatCircleVertices } from '@/geometry/greatCircle';
import { useOutlineDraft } from '@/hooks/useOutlineDraft';
import { useSitePlan } from '@/hooks/useSitePlan';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import {
  addOutline,
  clearOutlines,
  findSaveProblem,
  getDrawnOutlines,
  undoEdit,
} from '@/stores/outlineDraft';
import type { Outline } from '@/types/sky';
import { showErrorToast } from '@/utils/toast';

export default function ObstructionRoute(): ReactElement {
  return <SiteRoute screen={ObstructionScreen} />;
}

function ObstructionScreen({ site }: SiteScreenProps): ReactElement {
  const { source } = useLocalSearchParams<{ source?: 'trace' }>();
  const { alignStore, siteStore } = useStores();
  const plan = useSitePlan(site);
  const [tracedOutline] = useState((): Outline | null => {
    const { tracedCorners } = alignStore.getState();
    const hasTrace = source === 'trace' && tracedCorners !== null;
    return hasTrace
      ? { kind: 'skyline', vertices: insertGreatCircleVertices(tracedCorners) }
      : null;
  });
  const [draft, editDraft] = useOutlineDraft(site.outlines, tracedOutline);
  const [tool, setTool] = useState<MeasurementTool | null>(null);

  const outlines = getDrawnOutlines(draft);
  const saveProblem = findSaveProblem(draft);
  const hasChanges = JSON.stringify(outlines) !== JSON.stringify(site.outlines);
  const saveAndLeave = useUnsavedChangesGuard(hasChanges || saveProblem !== null || tool !== null);

  function returnToPlanner(): void {
    alignStore.setState({ tracedCorners: null });
    router.dismissTo(`/sites/${site.id}`);
  }

  function saveDraft(): void {
    if (saveProblem) {
      showErrorToast(saveProblem);
      return;
    }
    const writeOutlines = (): void => siteStore.getState().saveOutlines(site.id, outlines);
    saveAndLeave(writeOutlines, 'Could not save the obstruction', returnToPlanner);
  }

  function addMeasuredOutline(outline: Outline): void {
    editDraft((current) => addOutline(current, outline));
    setTool(null);
  }

  if (tool)
    return (
      <MeasurementScreen
        site={site}
        tool={tool}
        onAdd={addMeasuredOutline}
        onClose={() => setTool(null)}
      />
    );

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Obstruction"
          subtitle={site.name}
          action={
            <LinkButton
              label="Undo"
              icon="arrow-undo-outline"
              isDisabled={draft.history.length === 0}
              onPress={() => editDraft(undoEdit)}
            />
          }
        />
      }
      footer={
        <ButtonRow>
          <Button
            label="Clear"
            variant="dangerSecondary"
            isDisabled={outlines.length === 0}
            onPress={() => editDraft(clearOutlines)}
            style={styles.clear}
          />
          <Button label="Save" onPress={saveDraft} style={styles.save} />
        </ButtonRow>
      }
    >
      <OutlineChart plan={plan} draft={draft} editDraft={editDraft} />
      {tracedOutline && (
        <Notice
          tone="warning"
          title="Check the trace before saving"
          message="It is only as good as the compass, which can be 5–10° out."
        />
      )}
      <Deferred>
        <OutlineCard draft={draft} editDraft={editDraft} />
        <AddOutlineCard outlineCount={outlines.length} editDraft={editDraft} onOpenTool={setTool} />
      </Deferred>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  clear: { flexGrow: 1 },
  save: { flexGrow: 4 },
});
