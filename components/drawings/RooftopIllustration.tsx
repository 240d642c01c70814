import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SkyBackground } from '@/components/chart/SkyBackground';
import { useChartPalette } from '@/context/ColorTokensContext';
import { buildCirclesPath, buildMarkersPath, getPolarPoint } from '@/geometry/svgPaths';
import type { ChartStatus } from '@/types/slot';

const ARC_CENTER = { x: 180, y: 262 };
const ARC_RADIUS = 216;
const MARKER_ANGLES_DEG: [ChartStatus, number[]][] = [
  ['clear', [-42, -34, -27, -18, -10, -1, 8, 16]],
  ['marginal', [24]],
  ['blocked', [33, 41]],
];
const PIN_CENTER = getPolarPoint(ARC_CENTER, ARC_RADIUS, -1);
const SKYLINE_PATH =
  'M0 200V168H34L84 132L134 168H176V182H236V150H262V96L306 52L330 76V62H342V88L360 106V200Z';
const DISH_PATH = 'M88 104A17 17 0 0 0 112 124ZM100 114L109 103M95 123L92 137';

/** Decoration for empty states: a dish on a roof under the arc. It shows no data. */
export function RooftopIllustration(): ReactElement {
  const palette = useChartPalette();
  return (
    <View aria-hidden>
      <SkyBackground palette={palette} />
      <View style={styles.picture}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 360 200"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={SKYLINE_PATH} fill={palette.obstructionFill} />
          <Path
            d={buildCirclesPath([ARC_CENTER], ARC_RADIUS)}
            fill="none"
            stroke={palette.line}
            strokeWidth={1.5}
          />
          <Path
            d={`M115 98L${PIN_CENTER.x - 11} ${PIN_CENTER.y + 9}`}
            stroke={palette.pinRing}
            strokeWidth={2}
            strokeDasharray="2 6"
          />
          {MARKER_ANGLES_DEG.map(([status, anglesDeg]) => (
            <Path
              key={status}
              d={buildMarkersPath(
                status,
                anglesDeg.map((angleDeg) => getPolarPoint(ARC_CENTER, ARC_RADIUS, angleDeg)),
                5.5,
              )}
              strokeWidth={status === 'blocked' ? 2.2 : 1.2}
              {...palette.markers[status]}
            />
          ))}
          <Path
            d={buildCirclesPath([PIN_CENTER], 11)}
            fill="none"
            stroke={palette.pinRing}
            strokeWidth={2.5}
          />
          <Path d={DISH_PATH} fill="none" stroke={palette.line} strokeWidth={2.5} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 360 / 200 },
});
