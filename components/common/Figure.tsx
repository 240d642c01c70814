import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from './AppText';

interface FigureProps {
  label: string;
  value: string;
  detail?: string;
  /** For the main result of a screen. */
  isLarge?: boolean;
}

/** A captioned number. */
export function Figure({ label, value, detail, isLarge }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="label" color="secondaryText" isCentered>
        {label}
      </AppText>
      <AppText variant={isLarge ? 'display' : 'title'} color="heading" isCentered>
        {value}
      </AppText>
      {detail ? <Caption isCentered>{detail}</Caption> : null}
    </View>
  );
}

export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
