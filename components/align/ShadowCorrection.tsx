import type { ReactElement } from 'react';

import { Caption, Heading } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StepList } from '@/components/common/StepList';
import { ShadowDrawing } from '@/components/drawings/AlignDrawings';
import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import { computeTurnDeg } from '@/geometry/heading';
import { getSunPosition } from '@/geometry/sun';
import { useAlignState } from '@/hooks/useStoreState';
import type { Site } from '@/types/site';
import { showToast } from '@/utils/toast';

const STEPS = [
  'Hang a plumb line, away from steel.',
  'Lay the phone flat along its shadow, top edge towards the sun.',
  'Let the heading settle, then tap below.',
];

export function ShadowCorrection({
  site,
  isSunUsable,
}: {
  site: Site;
  isSunUsable: boolean;
}): ReactElement {
  const { getCurrentTime, pulseHaptics } = useServices();
  const { alignStore } = useStores();
  const { hasCompass, isFlat, isCorrected } = useAlignState((state) => ({
    hasCompass: state.magneticHeadingDeg !== null,
    isFlat: state.tilt?.isFlat ?? false,
    isCorrected: state.measuredDeclinationDeg !== null,
  }));

  function correctCompass(): void {
    const { magneticHeadingDeg } = alignStore.getState();
    if (magneticHeadingDeg === null) return;
    const sun = getSunPosition(site, getCurrentTime());
    alignStore.setState({
      measuredDeclinationDeg: computeTurnDeg(magneticHeadingDeg, sun.azDeg),
      mode: 'compass',
      compassProblem: null,
    });
    pulseHaptics();
    showToast('Compass corrected until you leave this site');
  }

  return (
    <>
      {isSunUsable && <Heading>Correct the compass by a shadow</Heading>}
      {isSunUsable && !hasCompass && <Caption>There is no compass reading to correct.</Caption>}
      {isSunUsable && hasCompass && (
        <>
          <ShadowDrawing />
          <StepList steps={STEPS} />
          <Button
            label={isFlat ? 'Correct the compass' : 'Lay the phone flat'}
            isDisabled={!isFlat}
            onPress={correctCompass}
          />
        </>
      )}
      {isCorrected && (
        <Button
          label="Remove the correction"
          variant="secondary"
          onPress={() => alignStore.setState({ measuredDeclinationDeg: null })}
        />
      )}
    </>
  );
}
