import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { InputBox } from '@/components/common/InputBox';
import { FieldError } from '@/components/common/TextField';
import { useColorTokens } from '@/context/ColorTokensContext';
import type { EditDraft } from '@/hooks/useOutlineDraft';
import {
  deleteRow,
  finishTyping,
  parseVertexText,
  type TypedTexts,
  typeIntoRow,
  type VertexAxis,
} from '@/stores/outlineDraft';
import { layout, PILL_RADIUS } from '@/styles/layout';
import { FONTS } from '@/styles/typography';
import type { SkyPoint } from '@/types/sky';
import { formatAngle } from '@/utils/formatNumbers';

interface VertexRowProps {
  rowIndex: number;
  /** Undefined for a new row that is not yet complete. */
  vertex: SkyPoint | undefined;
  texts: TypedTexts | undefined;
  isSelected: boolean;
  editDraft: EditDraft;
}

const FIELDS: { axis: VertexAxis; name: string; abbreviation: string }[] = [
  { axis: 'azDeg', name: 'Azimuth', abbreviation: 'Az' },
  { axis: 'elDeg', name: 'Elevation', abbreviation: 'El' },
];

export const VertexRow = memo(function VertexRow(props: VertexRowProps): ReactElement {
  const { rowIndex, vertex, texts, isSelected, editDraft } = props;
  const colors = useColorTokens();
  const vertexNumber = rowIndex + 1;

  const fields = FIELDS.map((field) => {
    const text = texts?.[field.axis] ?? (vertex ? formatAngle(vertex[field.axis]) : '');
    const parsed = parseVertexText(text, field.axis);
    const isAwaitingInput = !vertex && text === '';
    const errorMessage =
      parsed.ok || isAwaitingInput ? undefined : `${field.name}: ${parsed.errorMessage}`;
    return { ...field, text, errorMessage };
  });

  return (
    <View style={layout.tightStack}>
      <View style={styles.row}>
        <View
          style={[
            layout.centered,
            styles.badge,
            { backgroundColor: isSelected ? colors.accent : colors.tile },
          ]}
        >
          <AppText variant="label" color={isSelected ? 'onAccent' : 'heading'}>
            {vertexNumber}
          </AppText>
        </View>
        {fields.map(({ axis, name, abbreviation, text, errorMessage }) => (
          <View key={axis} style={layout.fill}>
            <InputBox
              isNumeric
              selectTextOnFocus
              autoFocus={!vertex && axis === 'azDeg'}
              label={`${name} of point ${vertexNumber}`}
              value={text}
              isInvalid={errorMessage !== undefined}
              leading={
                <AppText variant="label" color="secondaryText" allowFontScaling={false} aria-hidden>
                  {abbreviation}
                </AppText>
              }
              onChangeText={(nextText) =>
                editDraft((draft) => typeIntoRow(draft, rowIndex, axis, nextText))
              }
              onFocus={() => editDraft((draft) => ({ ...draft, selectedVertexIndex: rowIndex }))}
              onBlur={() => editDraft((draft) => finishTyping(draft, rowIndex))}
              style={styles.input}
            />
          </View>
        ))}
        <IconButton
          label={`Delete point ${vertexNumber}`}
          icon="trash-outline"
          color="secondaryText"
          size={21}
          onPress={() => editDraft((draft) => deleteRow(draft, rowIndex))}
        />
      </View>
      {fields.map(({ axis, errorMessage }) => (
        <FieldError key={axis} message={errorMessage} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5, marginRight: -12, marginLeft: -3 },
  badge: { minWidth: 24, minHeight: 24, borderRadius: PILL_RADIUS },
  input: { fontFamily: FONTS.bold, fontSize: 15, textAlign: 'right' },
});
