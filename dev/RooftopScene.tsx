import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { createCamera, projectPolyline } from '@/geometry/cameraProjection';
import { buildPolylinePath } from '@/geometry/svgPaths';
import { convertToVector } from '@/geometry/vectors';
import type { FakeControls } from '@/test/fakes/fakeControls';

type Corner = [azDeg: number, elDeg: number];

const SIZE = { width: 300, height: 400 };

function createEllipse(
  azDeg: number,
  elDeg: number,
  azRadiusDeg: number,
  elRadiusDeg: number,
): Corner[] {
  return Array.from({ length: 20 }, (_, index) => {
    const angleRad = (index / 20) * 2 * Math.PI;
    return [azDeg + azRadiusDeg * Math.cos(angleRad), elDeg + elRadiusDeg * Math.sin(angleRad)];
  });
}

function createBox(leftDeg: number, rightDeg: number, bottomDeg: number, topDeg: number): Corner[] {
  return [
    [leftDeg, bottomDeg],
    [leftDeg, topDeg],
    [rightDeg, topDeg],
    [rightDeg, bottomDeg],
  ];
}

const STREET = Array.from({ length: 20 }, (_, index) => index * 18).flatMap((leftDeg, index) => {
  const eavesDeg = 5 + ((index * 7) % 4);
  const roof: Corner[] = [
    [leftDeg - 1, eavesDeg],
    [leftDeg + 8, eavesDeg + 5],
    [leftDeg + 17, eavesDeg],
  ];
  return [
    { color: '#6F8F5F', corners: createBox(leftDeg - 1, leftDeg + 19, -89, 1) },
    {
      color: index % 2 ? '#C9A98C' : '#B98C73',
      corners: createBox(leftDeg, leftDeg + 16, -3, eavesDeg),
    },
    { color: '#5D6470', corners: roof },
    { color: '#E8F0F5', corners: createBox(leftDeg + 3, leftDeg + 6, 1, 4) },
    { color: '#E8F0F5', corners: createBox(leftDeg + 10, leftDeg + 13, 1, 4) },
  ];
});

/** The gable matches the obstruction of the London sample site. */
const SHAPES: { color: string; corners: Corner[] }[] = [
  { color: '#C5DDF2', corners: createEllipse(160, 42, 14, 3) },
  { color: '#C5DDF2', corners: createEllipse(118, 33, 9, 2) },
  ...STREET,
  { color: '#5B4636', corners: createBox(123, 125, -6, 8) },
  { color: '#47753F', corners: createEllipse(124, 11, 7, 7) },
  {
    color: '#9C5F48',
    corners: [
      [190, -8],
      [190, 14],
      [197, 26],
      [208, 35],
      [219, 28],
      [231, 28],
      [231, -8],
    ],
  },
  { color: '#E8F0F5', corners: createBox(204, 212, 12, 21) },
];

/** The fake camera's picture: a street drawn from the pose set in the controls. */
export function RooftopScene({ controls }: { controls: FakeControls }): ReactElement {
  const { headingDeg, pitchDeg, rollDeg } = useStore(controls);
  const camera = createCamera({ azDeg: headingDeg, elDeg: pitchDeg, rollDeg }, SIZE);

  return (
    <svg
      aria-hidden
      viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
      style={{ background: '#86B7E3', height: '100%' }}
    >
      {SHAPES.map(({ color, corners }, index) => {
        const directions = [...corners, corners[0]].map((corner) => convertToVector(...corner));
        return (
          <path
            key={index}
            fill={color}
            d={buildPolylinePath(projectPolyline(camera, directions))}
          />
        );
      })}
    </svg>
  );
}
