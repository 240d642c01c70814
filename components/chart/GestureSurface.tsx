import { type ComponentProps, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

type GestureSurfaceProps = Pick<ComponentProps<typeof GestureDetector>, 'gesture' | 'touchAction'>;

/**
 * Covers its parent and receives its gestures. It is a sibling of the drawing, because a
 * GestureDetector reconfigures its native handlers whenever its child renders.
 */
export const GestureSurface = memo(function GestureSurface(
  props: GestureSurfaceProps,
): ReactElement {
  return (
    <GestureDetector {...props}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
