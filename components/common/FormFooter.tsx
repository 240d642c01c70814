import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from './Button';

interface FormFooterProps {
  submitLabel?: string;
  canSubmit: boolean;
  onSubmit: () => void;
  onCancel: () => void;
}

export function FormFooter({
  submitLabel = 'Save',
  canSubmit,
  onSubmit,
  onCancel,
}: FormFooterProps): ReactElement {
  return (
    <ButtonRow>
      <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.cancel} />
      <Button
        label={submitLabel}
        isDisabled={!canSubmit}
        onPress={onSubmit}
        style={styles.submit}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  cancel: { flexGrow: 1 },
  submit: { flexGrow: 4, flexShrink: 1 },
});
