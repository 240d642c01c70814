import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SlotDetails } from './SlotDetails';
import { SlotSheetHeader } from './SlotSheetHeader';

import { Deferred } from '@/components/common/Deferred';
import { useColorTokens } from '@/context/ColorTokensContext';
import type { PlannedSlot, SitePlan } from '@/geometry/sitePlan';
import { GAP, PAGE_PADDING, PILL_RADIUS } from '@/styles/layout';

interface SlotSheetProps {
  plan: SitePlan;
  planned: PlannedSlot;
  /** The height of the chart, which the sheet never covers. */
  topInset: number;
  onSelect: (slotId: string | null) => void;
}

const SNAP_POINTS = ['100%'];

// The library's background and handle announce themselves as sliders, which they are not here.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const colors = useColorTokens();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.card, boxShadow: `0 -3px 10px ${colors.shadow}` },
      ]}
    />
  );
}

function SheetHandle(): ReactElement {
  const colors = useColorTokens();
  return <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />;
}

export function SlotSheet({ plan, planned, topInset, onSelect }: SlotSheetProps): ReactElement {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={SNAP_POINTS}
      topInset={topInset}
      enableDynamicSizing={false}
      enableOverDrag={false}
      enablePanDownToClose
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={() => onSelect(null)}
    >
      <SlotSheetHeader plan={plan} planned={planned} onSelect={onSelect} />
      <BottomSheetScrollView focusable contentContainerStyle={styles.content}>
        <Deferred>
          <SlotDetails plan={plan} planned={planned} />
        </Deferred>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: 22, borderTopRightRadius: 22 },
  handle: { alignSelf: 'center', width: 40, height: 4, marginTop: 8, borderRadius: PILL_RADIUS },
  content: { gap: GAP, paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING },
});
