import type { ReactElement } from 'react';

import { Annotation, DishSymbol, Drawing, Shape } from './Drawing';

import { clamp } from '@/geometry/angles';
import { buildCirclesPath, buildPolylinePath, getPolarPoint } from '@/geometry/svgPaths';

function SunSymbol({ x, y }: { x: number; y: number }): ReactElement {
  const center = { x, y };
  const rays = [0, 45, 90, 135, 180, 225, 270, 315].map((angleDeg) =>
    buildPolylinePath([getPolarPoint(center, 14, angleDeg), getPolarPoint(center, 19, angleDeg)]),
  );
  return <Shape d={buildCirclesPath([center], 9) + rays.join('')} stroke="accent" fill="accent" />;
}

export function HoldPhoneDrawing(): ReactElement {
  return (
    <Drawing
      height={110}
      label="A person two metres from the dish, holding the phone flat with its top edge forward"
    >
      <Shape d="M10 92H270M44 92V52" stroke="secondaryText" />
      <DishSymbol x={52} y={44} tiltDeg={15} />
      <Shape
        d={buildCirclesPath([{ x: 160, y: 22 }], 8)}
        stroke="heading"
        fill="card"
        width={2.5}
      />
      <Shape
        d="M160 30V62L151 92M160 62L169 92M160 38L169 52L184 50"
        stroke="heading"
        width={2.5}
      />
      <Shape d="M180 46H202" stroke="link" width={5} />
      <Shape d="M210 46H262M255 40L262 46L255 52" stroke="accent" width={2.5} />
      <Shape d="M56 78H142M56 74V82M142 74V82" stroke="link" width={1.5} />
      <Annotation x={102} y={68}>
        2 m or more
      </Annotation>
      <Annotation x={226} y={30}>
        flat, top edge first
      </Annotation>
    </Drawing>
  );
}

export function ShadowDrawing(): ReactElement {
  return (
    <Drawing label="From above: the phone lies along the shadow of a plumb line, its top edge towards the sun">
      <Shape d="M16 60H186" stroke="inputBorder" width={6} />
      <Shape d={buildCirclesPath([{ x: 186, y: 60 }], 6)} fill="heading" />
      <Shape
        d="M74 67H132Q138 67 138 73V91Q138 97 132 97H74Q68 97 68 91V73Q68 67 74 67Z"
        stroke="heading"
        fill="card"
      />
      <Shape d="M88 82H122M116 76L122 82L116 88" stroke="link" width={2.5} />
      <Shape d="M200 60H222" stroke="accent" isDashed />
      <SunSymbol x={248} y={60} />
      <Annotation x={50} y={45}>
        shadow
      </Annotation>
      <Annotation x={186} y={42}>
        plumb line
      </Annotation>
      <Annotation x={172} y={90}>
        top edge
      </Annotation>
    </Drawing>
  );
}

export function SunPassDrawing(): ReactElement {
  return (
    <Drawing label="The sun passes behind the satellite, so sunshine on the dish follows the line of sight">
      <Shape d="M10 106H270M92 106V74" stroke="secondaryText" />
      <Shape d="M92 108H24" stroke="inputBorder" width={6} />
      <DishSymbol x={100} y={68} tiltDeg={18} />
      <Shape d="M118 62L226 29" stroke="accent" isDashed />
      <SunSymbol x={248} y={24} />
      <Shape
        d="M-5 -5H5V5H-5ZM0 -5V-9M0 5V9M-4 -20H4V-9H-4ZM-4 20H4V9H-4Z"
        stroke="heading"
        fill="card"
        width={1.5}
        transform="translate(194 39) rotate(-17)"
      />
      <Annotation x={204} y={72}>
        satellite
      </Annotation>
      <Annotation x={48} y={95}>
        shadow
      </Annotation>
    </Drawing>
  );
}

/** A dish in side view whose rim is tilted back by faceAngleDeg, with the phone on a straightedge. */
export function FaceAngleDrawing({
  faceAngleDeg,
  elDeg,
}: {
  faceAngleDeg: number;
  elDeg: number;
}): ReactElement {
  const center = { x: 116, y: 76 };
  const transform = `translate(${center.x} ${center.y}) rotate(${-clamp(faceAngleDeg, -45, 100)})`;
  const beamEnd = getPolarPoint(center, 64, 90 - elDeg);

  return (
    <Drawing
      height={150}
      label="A straightedge across the dish’s rim, with the back of the phone against it"
    >
      <Shape d="M40 142H240M84 142V78L104 76" stroke="secondaryText" width={3} />
      <Shape d={buildPolylinePath([center, beamEnd])} stroke="accent" width={2.5} isDashed />
      <Shape d={buildCirclesPath([beamEnd], 5)} fill="accent" />
      <Shape d="M0 -46Q-40 0 0 46Z" stroke="heading" fill="card" transform={transform} />
      <Shape d="M2.5 -56V56" stroke="inputBorder" width={3.5} transform={transform} />
      <Shape d="M8 -15V15" stroke="link" width={6} transform={transform} />
      <Annotation x={beamEnd.x + 44} y={beamEnd.y}>
        to satellite
      </Annotation>
      <Annotation x={46} y={116}>
        plumb mast
      </Annotation>
    </Drawing>
  );
}

export function TraceDrawing(): ReactElement {
  const corners = [
    { x: 60, y: 66 },
    { x: 118, y: 26 },
  ];
  return (
    <Drawing height={100} label="A roofline with two corners marked and the crosshair on the next">
      <Shape d="M60 100V66L118 26L176 66H232V100" stroke="secondaryText" fill="divider" />
      <Shape d="M60 66L118 26L176 66" stroke="accent" width={3} />
      <Shape d={buildCirclesPath(corners, 6)} stroke="accent" fill="card" width={2.5} />
      <Shape d="M154 66H168M184 66H198M176 44V58M176 74V88" stroke="link" width={3} />
      <Annotation x={46} y={58}>
        1
      </Annotation>
      <Annotation x={118} y={10}>
        2
      </Annotation>
      <Annotation x={194} y={48}>
        3
      </Annotation>
    </Drawing>
  );
}
