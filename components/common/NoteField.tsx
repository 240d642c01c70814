import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from './AppText';
import { TextField, type TextFieldProps } from './TextField';

import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { layout } from '@/styles/layout';
import { formatInteger } from '@/utils/formatNumbers';
import { countCharacters } from '@/utils/text';

type NoteFieldProps = Omit<TextFieldProps, 'label'> & { value: string };

/** It has no maxLength, which would silently cut pasted text. */
export function NoteField(props: NoteFieldProps): ReactElement {
  return (
    <View style={layout.tightStack}>
      <TextField multiline label="Note" placeholder="Mount, access, cable run…" {...props} />
      <Caption style={styles.counter}>
        {`${formatInteger(countCharacters(props.value))} / ${formatInteger(MAX_NOTE_LENGTH)}`}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: 'flex-end' },
});
