import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from './AppText';
import type { Action } from './Button';
import { LinkButton } from './LinkButton';

import { layout } from '@/styles/layout';

export function SectionHeader({ title, action }: { title: string; action?: Action }): ReactElement {
  return (
    <View style={[layout.spreadRow, action ? styles.withAction : styles.plain]}>
      <Heading>{title}</Heading>
      {action && <LinkButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { marginTop: 6, marginBottom: -2 },
  withAction: { marginTop: -4, marginBottom: -10 },
});
