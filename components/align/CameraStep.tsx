import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CompassNotice } from './AlignNotices';
import type { AlignProps } from './alignProps';
import { CameraCaption } from './CameraCaption';
import { CameraOverlay } from './CameraOverlay';
import { CameraPreview } from './CameraPreview';
import { ManualHeadingForm } from './ManualHeadingForm';
import { TargetFigures } from './TargetFigures';
import { TraceCard } from './TraceCard';

import { Card } from '@/components/common/Card';
import { SlotCautions } from '@/components/slots/SlotCautions';
import { useChartPalette } from '@/context/ColorTokensContext';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useAlignState } from '@/hooks/useStoreState';

interface CameraStepProps extends AlignProps {
  /** The preview is unmounted, which stops the camera, while this is false. */
  isActive: boolean;
  onFailure: () => void;
}

/** The overlay's projection assumes the sensor's own aspect ratio. */
const HEIGHT_PER_WIDTH = 4 / 3;
const MAX_WINDOW_HEIGHT_FRACTION = 0.58;

export function CameraStep({ isActive, onFailure, ...alignProps }: CameraStepProps): ReactElement {
  const { plan, target, field } = alignProps;
  const palette = useChartPalette();
  const isManual = useAlignState((state) => state.mode === 'manual');
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const width = Math.round(Math.min(useContentWidth(), maxHeight / HEIGHT_PER_WIDTH));
  const size = { width, height: Math.round(width * HEIGHT_PER_WIDTH) };

  return (
    <>
      <Card isFlush style={[styles.viewfinder, size, { backgroundColor: palette.axis }]}>
        {isActive && <CameraPreview onFailure={onFailure} />}
        <CameraOverlay plan={plan} target={target} size={size} />
        <CameraCaption key={target.slotId} targetAzDeg={target.azTrueDeg} field={field} />
      </Card>
      <SlotCautions plan={plan} planned={target} />
      <CompassNotice />
      {isManual ? (
        <Card>
          <ManualHeadingForm field={field} />
        </Card>
      ) : (
        <TraceCard site={plan.site} />
      )}
      <Card>
        <TargetFigures {...alignProps} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { alignSelf: 'center' },
});
