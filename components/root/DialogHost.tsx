import { type ReactElement, useEffect } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useColorTokens } from '@/context/ColorTokensContext';
import { useStores } from '@/context/StoresContext';
import { GAP, layout } from '@/styles/layout';

export function DialogHost(): ReactElement | null {
  const colors = useColorTokens();
  const { dialog, closeDialog } = useStore(useStores().dialogStore);
  // An open keyboard would cover the dialog's buttons.
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={dialog.title}
      onRequestClose={() => closeDialog()}
    >
      <View
        style={[layout.fill, layout.centered, styles.backdrop, { backgroundColor: colors.scrim }]}
      >
        <Card style={styles.dialog}>
          <ScrollView focusable style={styles.text} contentContainerStyle={layout.stack}>
            <AppText variant="title" color="heading" role="heading">
              {dialog.title}
            </AppText>
            {dialog.illustration}
            <AppText color="secondaryText">{dialog.message}</AppText>
          </ScrollView>
          {dialog.actions.map((action) => (
            <Button
              key={action.label}
              label={action.label}
              variant={action.isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(action)}
            />
          ))}
          <Button label={dialog.dismissLabel} variant="secondary" onPress={() => closeDialog()} />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { paddingHorizontal: 24, paddingVertical: 56 },
  dialog: { width: '100%', maxWidth: 380, maxHeight: '100%', padding: 20, gap: GAP },
  text: { flexGrow: 0, marginBottom: 6 },
});
