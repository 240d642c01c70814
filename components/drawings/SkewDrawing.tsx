import type { ReactElement } from 'react';

import { Annotation, Drawing, Shape } from './Drawing';

import { buildArcPath, buildCirclesPath } from '@/geometry/svgPaths';

const CENTER = { x: 140, y: 84 };
const TURN_RADIUS = 68;
/** A smaller turn leaves no room for the arrowhead. */
const MIN_ARROW_DEG = 6;

/** The LNB as seen from behind the dish, turned by skewDeg. */
export function SkewDrawing({ skewDeg }: { skewDeg: number }): ReactElement {
  const transform = `translate(${CENTER.x} ${CENTER.y}) rotate(${-skewDeg})`;
  const arrowTailX = Math.sign(skewDeg) * 7;

  return (
    <Drawing
      height={150}
      label="The LNB seen from behind the dish, turned from upright by the skew"
    >
      <Shape d={buildCirclesPath([CENTER], 56)} stroke="inputBorder" fill="card" width={1.5} />
      <Shape d="M140 10V144" stroke="inputBorder" width={1.5} isDashed />
      <Shape
        d="M-12 10V38H12V10ZM-4 38V47H4V38"
        stroke="heading"
        fill="tile"
        transform={transform}
      />
      <Shape
        d={buildCirclesPath([{ x: 0, y: 0 }], 19)}
        stroke="heading"
        fill="tile"
        transform={transform}
      />
      <Shape d="M0 0V-54" stroke="link" width={4} transform={transform} />
      {Math.abs(skewDeg) >= MIN_ARROW_DEG && (
        <>
          <Shape d={buildArcPath(CENTER, TURN_RADIUS, 0, -skewDeg)} stroke="accent" width={3} />
          <Shape
            d={`M${arrowTailX} ${-TURN_RADIUS - 5}L0 ${-TURN_RADIUS}L${arrowTailX} ${-TURN_RADIUS + 5}`}
            stroke="accent"
            width={3}
            transform={transform}
          />
        </>
      )}
      <Annotation x={40} y={126}>
        your left
      </Annotation>
      <Annotation x={240} y={126}>
        your right
      </Annotation>
    </Drawing>
  );
}
