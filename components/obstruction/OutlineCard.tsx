import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VertexRow } from './VertexRow';

import { Caption } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ChoicePill } from '@/components/common/ChoicePill';
import { LinkButton } from '@/components/common/LinkButton';
import { SectionHeader } from '@/components/common/SectionHeader';
import { type Segment, SegmentedControl } from '@/components/common/SegmentedControl';
import { MAX_VERTEX_COUNT } from '@/constants/limits';
import { OUTLINE_KIND_LABELS } from '@/constants/outlineKinds';
import type { EditDraft } from '@/hooks/useOutlineDraft';
import {
  addTypedRow,
  getActiveOutline,
  type OutlineDraft,
  removeActiveOutline,
  selectOutline,
  setOutlineKind,
} from '@/stores/outlineDraft';
import { layout } from '@/styles/layout';
import type { OutlineKind } from '@/types/sky';

const KIND_SEGMENTS: Segment<OutlineKind>[] = [
  { value: 'skyline', label: 'Blocks below', spokenLabel: 'Skyline: blocks below' },
  { value: 'overhang', label: 'Blocks above', spokenLabel: 'Overhang: blocks above' },
];

/** Chooses the active outline and lists its vertices as typed values. */
export function OutlineCard({
  draft,
  editDraft,
}: {
  draft: OutlineDraft;
  editDraft: EditDraft;
}): ReactElement {
  const { outlines, activeIndex, selectedVertexIndex, typedRows } = draft;
  const { kind, vertices } = getActiveOutline(draft);
  const rowCount = vertices.length + (vertices.length in typedRows ? 1 : 0);

  return (
    <>
      {outlines.length > 1 && (
        <View role="radiogroup" aria-label="Outline to edit" style={layout.wrapRow}>
          {outlines.map((outline, index) => (
            <ChoicePill
              key={index}
              title={`${OUTLINE_KIND_LABELS[outline.kind]} ${index + 1}`}
              isSelected={index === activeIndex}
              onPress={() => editDraft((current) => selectOutline(current, index))}
            />
          ))}
        </View>
      )}
      <Card style={styles.card}>
        <SectionHeader
          title={`${vertices.length} of ${MAX_VERTEX_COUNT} points`}
          action={{ label: 'Type a point', icon: 'add', onPress: () => editDraft(addTypedRow) }}
        />
        {rowCount === 0 && <Caption>Tap the chart, type a point, or measure below.</Caption>}
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <VertexRow
            key={rowIndex}
            rowIndex={rowIndex}
            vertex={vertices[rowIndex]}
            texts={typedRows[rowIndex]}
            isSelected={rowIndex === selectedVertexIndex}
            editDraft={editDraft}
          />
        ))}
        {rowCount > 0 && (
          <Caption>Azimuth is from true north. Elevation is above level, from the dish.</Caption>
        )}
        {rowCount > 0 && (
          <SegmentedControl
            label="Kind of outline"
            segments={KIND_SEGMENTS}
            value={kind}
            onChange={(nextKind) => editDraft((current) => setOutlineKind(current, nextKind))}
          />
        )}
        {(vertices.length > 0 || outlines.length > 1) && (
          <View style={styles.removeLink}>
            <LinkButton
              label="Remove this outline"
              icon="trash-outline"
              color="blocked"
              onPress={() => editDraft(removeActiveOutline)}
            />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8 },
  removeLink: { alignItems: 'center', marginVertical: -8 },
});
