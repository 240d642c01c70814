import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useChartPalette } from '@/context/ColorTokensContext';
import type { Rect } from '@/geometry/labelLayout';
import type { ChartView } from '@/hooks/useChartViewport';
import { layout, PILL_RADIUS, TOUCH_TARGET } from '@/styles/layout';

/** The size is fixed, whatever the font scale, so that chart labels can avoid it. */
export const VIEW_SWITCH_SIZE = { width: 130, height: TOUCH_TARGET };

export function getViewSwitchArea(chartWidth: number): Rect {
  return { x: chartWidth - VIEW_SWITCH_SIZE.width, y: 0, ...VIEW_SWITCH_SIZE };
}

const VIEWS: { view: ChartView; label: string; width: number }[] = [
  { view: 'arc', label: 'Arc', width: 48 },
  { view: 'fullSky', label: 'Full sky', width: 70 },
];

interface ViewSwitchProps {
  value: ChartView;
  onChange: (view: ChartView) => void;
}

export const ViewSwitch = memo(function ViewSwitch({
  value,
  onChange,
}: ViewSwitchProps): ReactElement {
  const palette = useChartPalette();
  return (
    <View role="radiogroup" aria-label="Chart view" style={styles.group}>
      <View style={[styles.track, { backgroundColor: palette.control }]} />
      {VIEWS.map(({ view, label, width }) => (
        <Touchable
          key={view}
          role="radio"
          label={label}
          aria-checked={view === value}
          onPress={() => onChange(view)}
          style={styles.option}
        >
          <View
            style={[
              layout.centered,
              styles.thumb,
              { width },
              view === value && { backgroundColor: palette.selectedPill },
            ]}
          >
            <AppText
              variant="captionBold"
              color={view === value ? 'onAccent' : 'onFill'}
              allowFontScaling={false}
            >
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  group: {
    ...VIEW_SWITCH_SIZE,
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    paddingLeft: 3,
  },
  track: { position: 'absolute', top: 6, bottom: 6, left: 0, right: 6, borderRadius: PILL_RADIUS },
  option: { justifyContent: 'center' },
  thumb: { height: 26, borderRadius: PILL_RADIUS },
});
