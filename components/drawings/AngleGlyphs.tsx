import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { Shape } from './Drawing';

import { clamp } from '@/geometry/angles';
import { buildCirclesPath } from '@/geometry/svgPaths';

// Small drawings of one angle each, centered on the origin. Each fills a square parent.

const VIEW_BOX = '-22 -22 44 44';
const ORIGIN = [{ x: 0, y: 0 }];
const RING_PATH = buildCirclesPath(ORIGIN, 20);

/** From above, with north at the top. */
export function AzimuthGlyph({ azDeg }: { azDeg: number }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Shape d={RING_PATH} stroke="inputBorder" width={1.5} />
      <Shape d="M0 -20V-14" stroke="heading" />
      <Shape d="M0 0V-16" stroke="link" width={3.5} transform={`rotate(${azDeg})`} />
    </Svg>
  );
}

/** From the side. */
export function ElevationGlyph({ elDeg }: { elDeg: number }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Shape d="M-18 14H16A34 34 0 0 0 -18 -20" stroke="inputBorder" width={1.5} />
      <Shape
        d="M0 0H32"
        stroke="link"
        width={3.5}
        transform={`translate(-18 14) rotate(${-clamp(elDeg, -10, 90)})`}
      />
    </Svg>
  );
}

/** From behind the dish, where positive skew is counter-clockwise. */
export function SkewGlyph({ skewDeg }: { skewDeg: number }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Shape d={`${RING_PATH}M0 -20V20`} stroke="inputBorder" width={1.5} />
      <Shape d="M0 -16V16" stroke="link" width={3.5} transform={`rotate(${-skewDeg})`} />
      <Shape d={buildCirclesPath(ORIGIN, 5.5)} stroke="link" fill="tile" width={3} />
    </Svg>
  );
}
