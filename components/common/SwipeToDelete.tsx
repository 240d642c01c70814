import { useRecyclingState } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

import { useColorTokens } from '@/context/ColorTokensContext';
import { useStableCallback } from '@/hooks/useStableCallback';
import { layout, ROW_RADIUS } from '@/styles/layout';

interface SwipeToDeleteProps {
  itemId: string;
  itemName: string;
  onDelete: () => void;
  /** Receives whether the row is swiped, in which case a press must not open the item. */
  children: (isSwiped: boolean) => ReactNode;
}

/** Every item that can be swiped can also be deleted from its editor, without a gesture. */
export function SwipeToDelete({
  itemId,
  itemName,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const colors = useColorTokens();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A list reuses this row for other items, which must not arrive swiped open.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [itemId]);
  useEffect(() => {
    if (!isSwiped) return undefined;
    const swipeable = swipeableRef.current;
    return () => swipeable?.reset();
  }, [isSwiped]);

  // Swipeable rebuilds its gestures whenever one of these changes, which recycling must not cause.
  const handleOpenStart = useStableCallback(() => setIsSwiped(true));
  const handleClose = useStableCallback(() => setIsSwiped(false));

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      friction={1.5}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={handleOpenStart}
      onSwipeableClose={handleClose}
      renderRightActions={() => (
        <View style={styles.actionArea}>
          {isSwiped && (
            <Touchable
              label={`Delete ${itemName}`}
              onPress={requestDeletion}
              style={[
                layout.fill,
                layout.centered,
                styles.action,
                { backgroundColor: colors.dangerButton },
              ]}
            >
              <Icon name="trash" color="onFill" />
              <AppText variant="label" color="onFill">
                Delete
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actionArea: { width: 92, paddingLeft: 8 },
  action: { borderRadius: ROW_RADIUS },
});
