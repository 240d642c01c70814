import type { ComponentType } from 'react';

import type { IconName } from '@/components/common/Icon';
import {
  EavesDrawing,
  StructureDrawing,
  WallDrawing,
} from '@/components/drawings/SurroundingDrawings';
import {
  createEavesOutline,
  createStructureOutline,
  createWallOutline,
} from '@/geometry/surroundings';
import type { Outline } from '@/types/sky';

interface FieldText {
  label: string;
  hint: string;
}

/** A form that turns one bearing and some lengths into an outline. */
export interface MeasurementTool {
  title: string;
  icon: IconName;
  Drawing: ComponentType;
  bearingField: FieldText;
  lengthFields: FieldText[];
  /** lengths is in the order of lengthFields. */
  createOutline: (trueBearingDeg: number, lengths: number[]) => Outline;
}

const WALL_FACING_FIELD: FieldText = {
  label: 'Wall faces',
  hint: 'The bearing straight ahead, with your back to the wall',
};

export const MEASUREMENT_TOOLS: MeasurementTool[] = [
  {
    title: 'Tree or building',
    icon: 'leaf-outline',
    Drawing: StructureDrawing,
    bearingField: { label: 'Bearing', hint: 'From the dish to its middle' },
    lengthFields: [
      { label: 'Level distance', hint: 'From the dish to its near side' },
      { label: 'Width', hint: 'Side to side, as you face it' },
      { label: 'Height', hint: 'Above the dish’s lower rim, not above the ground' },
    ],
    createOutline: (bearingDeg, [distance, width, height]) =>
      createStructureOutline({ bearingDeg, distance, width, height }),
  },
  {
    title: 'Eaves',
    icon: 'home-outline',
    Drawing: EavesDrawing,
    bearingField: WALL_FACING_FIELD,
    lengthFields: [
      { label: 'Projection', hint: 'How far they reach out past the dish’s top rim' },
      { label: 'Height', hint: 'Of their outer edge, above the dish’s top rim' },
    ],
    createOutline: (facingDeg, [projection, height]) =>
      createEavesOutline({ facingDeg, projection, height }),
  },
  {
    title: 'Mounting wall',
    icon: 'business-outline',
    Drawing: WallDrawing,
    bearingField: WALL_FACING_FIELD,
    lengthFields: [],
    createOutline: createWallOutline,
  },
];
