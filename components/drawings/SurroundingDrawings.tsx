import type { ReactElement } from 'react';

import { Annotation, DishSymbol, Drawing, Shape, TreeSymbol } from './Drawing';

import { buildCirclesPath } from '@/geometry/svgPaths';

export function StructureDrawing(): ReactElement {
  return (
    <Drawing
      height={130}
      label="A tree measured from the dish’s lower rim: level distance, height and width"
    >
      <Shape d="M10 120H270M38 120V86" stroke="secondaryText" />
      <TreeSymbol x={196} y={120} scale={1.35} />
      <DishSymbol x={46} y={80} />
      <Shape d="M46 94L184 27" stroke="accent" isDashed />
      <Shape
        d="M46 94H240V24M235 24H245M160 14H232M160 10V18M232 10V18"
        stroke="link"
        width={1.5}
      />
      <Annotation x={116} y={105}>
        level distance
      </Annotation>
      <Annotation x={260} y={60}>
        height
      </Annotation>
      <Annotation x={139} y={14}>
        width
      </Annotation>
    </Drawing>
  );
}

export function EavesDrawing(): ReactElement {
  return (
    <Drawing
      height={130}
      label="Eaves measured from the dish’s top rim: how far out and how far up"
    >
      <Shape d="M20 122V6H70L176 30V38H52V122Z" stroke="secondaryText" fill="divider" />
      <Shape d="M52 84H80" stroke="secondaryText" />
      <DishSymbol x={88} y={82} />
      <Shape d="M88 68L262 9" stroke="accent" isDashed />
      <Shape d="M88 68H176V38" stroke="link" width={1.5} />
      <Annotation x={138} y={79}>
        projection
      </Annotation>
      <Annotation x={198} y={55}>
        height
      </Annotation>
    </Drawing>
  );
}

export function WallDrawing(): ReactElement {
  return (
    <Drawing
      height={130}
      label="From above: the wall faces outwards and hides the half of the sky behind it"
    >
      <Shape d="M110 9A56 56 0 0 0 110 121Z" fill="divider" />
      <Shape
        d={buildCirclesPath([{ x: 110, y: 65 }], 56)}
        stroke="inputBorder"
        width={1.5}
        isDashed
      />
      <Shape d="M110 9V121" stroke="secondaryText" width={5} />
      <DishSymbol x={122} y={65} />
      <Shape d="M142 65H240M232 59L240 65L232 71" stroke="link" />
      <Annotation x={82} y={65}>
        blocked
      </Annotation>
      <Annotation x={220} y={48}>
        the way it faces
      </Annotation>
    </Drawing>
  );
}

export function ClearanceDrawing(): ReactElement {
  return (
    <Drawing
      height={130}
      label="The line of sight rising from the dish’s lower rim and passing over a tree"
    >
      <Shape d="M10 112H270M58 112V72" stroke="secondaryText" />
      <TreeSymbol x={214} y={112} scale={1.05} />
      <DishSymbol x={66} y={68} />
      <Shape d="M66 82L258 6" stroke="accent" width={2.5} />
      <Shape d="M66 82L258 22" stroke="accent" width={1.5} isDashed />
      <Shape d="M46 82V112M42 82H50M66 82H186" stroke="link" width={1.5} />
      <Annotation x={22} y={92}>
        dish
      </Annotation>
      <Annotation x={22} y={104}>
        height
      </Annotation>
      <Annotation x={132} y={94}>
        level distance
      </Annotation>
      <Annotation x={140} y={28}>
        line of sight
      </Annotation>
    </Drawing>
  );
}
