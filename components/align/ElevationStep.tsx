import { type ReactElement, useState } from 'react';

import type { AlignProps } from './alignProps';
import { DishForm } from './DishForm';
import { TiltInstruction } from './TiltInstruction';

import { AppText, Caption } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card, Divider } from '@/components/common/Card';
import { Figure, FigureRow } from '@/components/common/Figure';
import { Notice } from '@/components/common/Notice';
import { StepList } from '@/components/common/StepList';
import { FaceAngleDrawing } from '@/components/drawings/AlignDrawings';
import { computeFaceAngleDeg } from '@/geometry/dishFace';
import type { Dish } from '@/types/site';
import { formatAngle } from '@/utils/formatNumbers';

const PLUMB_STEP = 'Check that the mast is plumb.';
const PEAK_STEP = 'Peak on the receiver’s signal meter, then tighten.';
const FACE_STEPS = [
  PLUMB_STEP,
  'Hold a straightedge from the top rim to the bottom rim.',
  'Put the phone’s back on it, screen towards the satellite. It vibrates when the angle is set.',
  PEAK_STEP,
];
const BRACKET_STEPS = [
  PLUMB_STEP,
  'Set the scale on the dish’s bracket to this figure.',
  PEAK_STEP,
];

interface ElevationCardProps {
  elDeg: number;
  onEditDish: () => void;
}

function FaceAngleCard({
  elDeg,
  dish,
  onEditDish,
}: ElevationCardProps & { dish: Dish }): ReactElement {
  const faceAngleDeg = computeFaceAngleDeg(elDeg, dish);
  return (
    <Card>
      {faceAngleDeg > 90 ? (
        <Notice
          tone="warning"
          title="The face would lean past horizontal"
          message="The phone cannot measure that. Mount the dish the right way up."
        />
      ) : (
        <TiltInstruction targetDeg={faceAngleDeg} />
      )}
      <FaceAngleDrawing faceAngleDeg={faceAngleDeg} elDeg={elDeg} />
      <FigureRow>
        <Figure label="Elevation" value={formatAngle(elDeg)} />
        <Figure
          label={dish.isInverted ? 'Plus offset' : 'Minus offset'}
          value={formatAngle(dish.offsetDeg)}
        />
        <Figure label="Face angle" value={formatAngle(faceAngleDeg)} />
      </FigureRow>
      <Caption isCentered>
        {faceAngleDeg < 0
          ? 'The dish will seem to point at the ground. That is right for an offset dish.'
          : 'The face angle is the rim’s tilt back from upright.'}
      </Caption>
      <Divider />
      <StepList steps={FACE_STEPS} />
      <Button label="Change the offset angle" variant="secondary" onPress={onEditDish} />
    </Card>
  );
}

function BracketScaleCard({ elDeg, onEditDish }: ElevationCardProps): ReactElement {
  return (
    <Card>
      <AppText variant="hero" color="heading" isCentered>
        {formatAngle(elDeg)}
      </AppText>
      <AppText isCentered>
        Use the bracket’s scale. It normally includes the offset, so it reads the elevation
        directly, unless the dish is upside down.
      </AppText>
      <Divider />
      <StepList steps={BRACKET_STEPS} />
      <Button label="Enter the offset angle" variant="secondary" onPress={onEditDish} />
    </Card>
  );
}

export function ElevationStep({ plan: { site }, target }: AlignProps): ReactElement {
  // The offset is asked for first and never assumed: a wrong one misses by more than a beam width.
  const [isEditingDish, setIsEditingDish] = useState(site.dish === null);
  const cardProps = { elDeg: target.elDeg, onEditDish: () => setIsEditingDish(true) };

  if (isEditingDish)
    return <DishForm site={site} elDeg={target.elDeg} onDone={() => setIsEditingDish(false)} />;
  if (!site.dish) return <BracketScaleCard {...cardProps} />;
  return <FaceAngleCard key={target.slotId} {...cardProps} dish={site.dish} />;
}
