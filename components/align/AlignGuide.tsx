import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AlignFooter } from './AlignFooter';
import { CameraNotice, TargetNotice } from './AlignNotices';
import { AzimuthStep } from './AzimuthStep';
import { CameraStep } from './CameraStep';
import { ElevationStep } from './ElevationStep';
import { SkewStep } from './SkewStep';
import { TargetPills } from './TargetPills';

import { Caption } from '@/components/common/AppText';
import { DeclinationNotice } from '@/components/common/DeclinationNotice';
import { LinkButton } from '@/components/common/LinkButton';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { type Segment, SegmentedControl } from '@/components/common/SegmentedControl';
import { SlotCautions } from '@/components/slots/SlotCautions';
import { SHORT_DISCLAIMER } from '@/constants/messages';
import type { PlannedSlot, SitePlan } from '@/geometry/sitePlan';
import { useCameraToggle } from '@/hooks/useCameraToggle';
import { useCompassFallback } from '@/hooks/useCompassFallback';
import { useHeadingSensors } from '@/hooks/useHeadingSensors';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useMagneticField } from '@/hooks/useMagneticField';
import { useAlignState } from '@/hooks/useStoreState';

type Step = 'azimuth' | 'elevation' | 'skew';

interface AlignGuideProps {
  plan: SitePlan;
  target: PlannedSlot;
  onSelectTarget: (slotId: string) => void;
}

const STEP_SEGMENTS: Segment<Step>[] = [
  { value: 'azimuth', label: 'Azimuth' },
  { value: 'elevation', label: 'Elevation' },
  { value: 'skew', label: 'Skew' },
];

/** Only leaf components subscribe to sensor values, so this one does not render with them. */
export function AlignGuide({ plan, target, onSelectTarget }: AlignGuideProps): ReactElement {
  const field = useMagneticField(plan.site);
  const isActive = useIsScreenActive();
  const { isCameraOn, problem, toggleCamera, reportFailure } = useCameraToggle();
  const [step, setStep] = useState<Step>('azimuth');
  useHeadingSensors(isActive, field);
  useCompassFallback(isActive);

  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isTracing = useAlignState((state) => state.tracedCorners !== null);
  // The viewfinder and the camera's notices are at the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [isCameraOn, isTracing, problem]);

  const alignProps = { plan, target, field };
  const cameraToggle = (
    <LinkButton
      label="Camera"
      icon={isCameraOn ? 'camera' : 'camera-outline'}
      isOn={isCameraOn}
      onPress={() => void toggleCamera()}
    />
  );

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={<ScreenHeader title="Align" subtitle={plan.site.name} action={cameraToggle} />}
      footer={
        <AlignFooter
          site={plan.site}
          field={field}
          hasModeButtons={isCameraOn || step === 'azimuth'}
        />
      }
    >
      <TargetPills slots={plan.pinnedSlots} targetId={target.slotId} onSelect={onSelectTarget} />
      <TargetNotice plan={plan} target={target} />
      <CameraNotice problem={problem} />
      {isCameraOn ? (
        <CameraStep {...alignProps} isActive={isActive} onFailure={reportFailure} />
      ) : (
        <>
          <SlotCautions plan={plan} planned={target} />
          <SegmentedControl
            label="Step"
            segments={STEP_SEGMENTS}
            value={step}
            onChange={setStep}
            trackColor="card"
          />
          {step === 'azimuth' && <AzimuthStep {...alignProps} />}
          {step === 'elevation' && <ElevationStep {...alignProps} />}
          {step === 'skew' && <SkewStep {...alignProps} />}
        </>
      )}

      <DeclinationNotice field={field} />
      <Caption isCentered>{SHORT_DISCLAIMER}</Caption>
    </ScrollScreen>
  );
}
