import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Logo } from './Logo';
import { ScrollScreen } from './Screen';

/** A whole screen for a state in which nothing else can be shown. It needs no navigator. */
export function MessageScreen(props: EmptyStateProps): ReactElement {
  return (
    <ScrollScreen>
      <View style={styles.content}>
        <View style={styles.logo}>
          <Logo />
        </View>
        <EmptyState {...props} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingBottom: 40 },
  logo: { alignItems: 'center' },
});
