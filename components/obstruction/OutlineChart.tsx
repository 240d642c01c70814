import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { VertexLayer } from './VertexLayer';

import { InteractiveChart } from '@/components/chart/InteractiveChart';
import { Caption } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';
import { MAX_VERTEX_COUNT } from '@/constants/limits';
import { clamp } from '@/geometry/angles';
import {
  type ChartProjection,
  findNearestIndex,
  type ScreenPoint,
} from '@/geometry/chartProjection';
import { createDraftScene, fitScene } from '@/geometry/chartScene';
import type { SitePlan } from '@/geometry/sitePlan';
import { insertVertex, moveVertex, roundVertex, type VertexEdit } from '@/geometry/vertexEditing';
import type { Drag } from '@/hooks/useChartGestures';
import type { EditDraft } from '@/hooks/useOutlineDraft';
import {
  applyVertexEdit,
  deleteRow,
  getActiveOutline,
  type OutlineDraft,
  replaceActiveOutline,
} from '@/stores/outlineDraft';
import { CARD_PADDING, FINGER_REACH, layout, TOUCH_TARGET } from '@/styles/layout';
import { formatAngle, formatAzimuth } from '@/utils/formatNumbers';

interface OutlineChartProps {
  plan: SitePlan;
  draft: OutlineDraft;
  editDraft: EditDraft;
}

/** Smaller than FINGER_REACH, so that a new vertex can be placed close to another. */
const TAP_REACH = 18;
/** Sky above the arc in which to draw an obstruction that blocks it. */
const HEADROOM_DEG = 8;

const HINTS = [
  'Tap the sky at the left corner of the roof, tree or wall in front of the dish.',
  'Now tap its next corner. Two points make a wall.',
  'Drag a point, or tap the sky to add one.',
];

export function OutlineChart({ plan, draft, editDraft }: OutlineChartProps): ReactElement {
  const plotHeight = clamp(Math.round(useWindowDimensions().height * 0.31), 190, 300);
  // A drag stays in this component until it ends, so the rows below do not render on every frame.
  const [dragEdit, setDragEdit] = useState<VertexEdit | null>(null);
  const { kind, vertices } = getActiveOutline(draft);
  const { selectedVertexIndex, outlines, fittedPoints } = draft;
  const selectedVertex =
    selectedVertexIndex === null ? undefined : vertices.at(selectedVertexIndex);

  const restingScene = useMemo(() => createDraftScene(plan, outlines), [plan, outlines]);
  const scene = dragEdit
    ? createDraftScene(plan, replaceActiveOutline(draft, { vertices: dragEdit.vertices }))
    : restingScene;
  const fittedViewport = useMemo(() => {
    const headroom = plan.arc.windowPoints.map(({ azDeg, elDeg }) => ({
      azDeg,
      elDeg: elDeg + HEADROOM_DEG,
    }));
    return fitScene(restingScene, [...headroom, ...fittedPoints]);
  }, [plan, restingScene, fittedPoints]);

  function findVertexIndex(point: ScreenPoint, projection: ChartProjection, reach: number): number {
    const handles = vertices.map(({ azDeg, elDeg }) => projection.projectPoint(azDeg, elDeg));
    return findNearestIndex(handles, point, reach);
  }

  function selectOrAddVertex(point: ScreenPoint, projection: ChartProjection): void {
    if (point.y > projection.height + TAP_REACH) return;
    const index = findVertexIndex(point, projection, TAP_REACH);
    if (index !== -1) {
      editDraft((current) => ({ ...current, selectedVertexIndex: index }));
      return;
    }
    const vertex = roundVertex(projection.unprojectPoint(point));
    editDraft((current) =>
      applyVertexEdit(current, insertVertex(vertices, vertex, scene.centerAzDeg)),
    );
  }

  function startVertexDrag(point: ScreenPoint, projection: ChartProjection): Drag | null {
    const index = findVertexIndex(point, projection, FINGER_REACH);
    if (index === -1) return null;

    const handle = projection.projectPoint(vertices[index].azDeg, vertices[index].elDeg);
    let lastEdit: VertexEdit = { vertices, index };
    return {
      move(translation) {
        const { elDeg } = projection.unprojectPoint({
          x: handle.x,
          y: clamp(handle.y + translation.y, 0, projection.height),
        });
        const edit = moveVertex(vertices, index, translation.x / projection.pixelsPerAzDeg, elDeg);
        if (edit.vertices.length > MAX_VERTEX_COUNT) return;
        lastEdit = edit;
        setDragEdit(edit);
      },
      end() {
        editDraft((current) => applyVertexEdit(current, lastEdit));
        setDragEdit(null);
      },
    };
  }

  return (
    <Card isFlush>
      <InteractiveChart
        scene={scene}
        overviewScene={restingScene}
        fittedViewport={fittedViewport}
        focusPoint={selectedVertex ?? null}
        plotHeight={plotHeight}
        hidesSlotLabels
        onTap={selectOrAddVertex}
        onDragStart={startVertexDrag}
        renderOverlay={(projection) => (
          <VertexLayer
            outline={{ kind, vertices: dragEdit?.vertices ?? vertices }}
            selectedIndex={dragEdit?.index ?? selectedVertexIndex}
            isDragging={dragEdit !== null}
            projection={projection}
          />
        )}
      />
      <View style={[layout.row, styles.hintRow]}>
        {selectedVertex && selectedVertexIndex !== null && vertices.length > 1 ? (
          <>
            <Caption style={layout.fill}>
              {`Point ${selectedVertexIndex + 1}: ${formatAzimuth(selectedVertex.azDeg)} · ${formatAngle(selectedVertex.elDeg)}`}
            </Caption>
            <LinkButton
              label="Delete point"
              icon="trash-outline"
              color="blocked"
              onPress={() => editDraft((current) => deleteRow(current, selectedVertexIndex))}
            />
          </>
        ) : (
          <Caption style={[layout.fill, styles.hint]}>
            {HINTS[Math.min(vertices.length, HINTS.length - 1)]}
          </Caption>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hintRow: { minHeight: TOUCH_TARGET, paddingHorizontal: CARD_PADDING },
  hint: { paddingVertical: 8 },
});
