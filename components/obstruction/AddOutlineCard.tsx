import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { MEASUREMENT_TOOLS, type MeasurementTool } from './measurementTools';

import { Caption, Heading } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { LinkTile } from '@/components/common/LinkTile';
import { MAX_OUTLINE_COUNT } from '@/constants/limits';
import type { EditDraft } from '@/hooks/useOutlineDraft';
import { addOutline, EMPTY_OUTLINE, TOO_MANY_OUTLINES } from '@/stores/outlineDraft';
import { layout } from '@/styles/layout';

interface AddOutlineCardProps {
  outlineCount: number;
  editDraft: EditDraft;
  onOpenTool: (tool: MeasurementTool) => void;
}

export const AddOutlineCard = memo(function AddOutlineCard(
  props: AddOutlineCardProps,
): ReactElement {
  const { outlineCount, editDraft, onOpenTool } = props;
  return (
    <Card>
      <Heading>Add an outline</Heading>
      {outlineCount >= MAX_OUTLINE_COUNT ? (
        <Caption>{`${TOO_MANY_OUTLINES}. Remove one to add another.`}</Caption>
      ) : (
        <>
          <Caption>One for each object keeps the gaps between them open.</Caption>
          <View style={layout.wrapRow}>
            {MEASUREMENT_TOOLS.map((tool) => (
              <LinkTile
                key={tool.title}
                label={tool.title}
                icon={tool.icon}
                onPress={() => onOpenTool(tool)}
              />
            ))}
            {outlineCount > 0 && (
              <LinkTile
                label="Draw another"
                icon="pencil"
                onPress={() => editDraft((draft) => addOutline(draft, EMPTY_OUTLINE))}
              />
            )}
          </View>
        </>
      )}
    </Card>
  );
});
