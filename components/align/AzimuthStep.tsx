import type { ReactElement } from 'react';

import { CompassNotice } from './AlignNotices';
import type { AlignProps } from './alignProps';
import { CompassDial } from './CompassDial';
import { HeadingChart } from './HeadingChart';
import { ManualHeadingForm } from './ManualHeadingForm';
import { SunCheckCard } from './SunCheckCard';
import { TargetFigures } from './TargetFigures';
import { TurnInstruction } from './TurnInstruction';

import { AppText, Heading } from '@/components/common/AppText';
import { Card, Divider } from '@/components/common/Card';
import { Deferred } from '@/components/common/Deferred';
import { HoldPhoneDrawing } from '@/components/drawings/AlignDrawings';
import { useAlignState } from '@/hooks/useStoreState';

export function AzimuthStep(props: AlignProps): ReactElement {
  const { plan, target, field } = props;
  const isManual = useAlignState((state) => state.mode === 'manual');

  return (
    <>
      <CompassNotice />
      <Card>
        <TurnInstruction key={target.slotId} targetAzDeg={target.azTrueDeg} />
        {isManual && <ManualHeadingForm field={field} />}
        <CompassDial targetAzDeg={target.azTrueDeg} />
        <Divider />
        <TargetFigures {...props} />
      </Card>
      <Deferred>
        <HeadingChart plan={plan} target={target} />
        <SunCheckCard {...props} />
        {!isManual && (
          <Card>
            <Heading>How to hold the phone</Heading>
            <HoldPhoneDrawing />
            <AppText>
              Flat in front of you, top edge pointing the way you face. Stand clear of the dish and
              of steel: ladders, railings and vans all pull a compass.
            </AppText>
          </Card>
        )}
      </Deferred>
    </>
  );
}
