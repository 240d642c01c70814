import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        label="Clear search"
        icon="close-circle"
        color="secondaryText"
        size={20}
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <InputBox
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      placeholder={props.label}
      leading={<Icon name="search" color="secondaryText" size={20} />}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -10 },
});
