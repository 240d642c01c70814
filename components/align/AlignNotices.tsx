import type { ReactElement } from 'react';

import type { AlignProps } from './alignProps';

import { Notice } from '@/components/common/Notice';
import { useServices } from '@/context/ServicesContext';
import type { CameraProblem } from '@/hooks/useCameraToggle';
import { useAlignState } from '@/hooks/useStoreState';
import type { CompassProblem } from '@/stores/alignStore';
import type { SlotStatus } from '@/types/slot';
import { describeStatus } from '@/utils/formatSlots';

const TARGET_TITLES: Record<Exclude<SlotStatus, 'clear'>, string> = {
  marginal: 'This target is marginal',
  blocked: 'This target is blocked',
  belowHorizon: 'This target is below the horizon',
};

const COMPASS_NOTICES: Record<CompassProblem, { title: string; message: string }> = {
  noCompass: {
    title: 'This phone has no compass',
    message: 'Type the way you are facing, or use the sun check.',
  },
  noReading: {
    title: 'The compass gave no reading',
    message: 'Type the way you are facing, or tap Compass to try again.',
  },
  uncalibrated: {
    title: 'The compass needs calibrating',
    message: 'Wave the phone in a figure of eight, then tap Compass.',
  },
};

export function TargetNotice({ plan, target }: Omit<AlignProps, 'field'>): ReactElement | null {
  if (target.status === 'clear') return null;
  const tone = target.status === 'marginal' ? 'warning' : 'danger';
  return (
    <Notice
      tone={tone}
      title={TARGET_TITLES[target.status]}
      message={describeStatus(target, plan)}
    />
  );
}

export function CompassNotice(): ReactElement | null {
  const problem = useAlignState((state) => state.compassProblem);
  return problem && <Notice {...COMPASS_NOTICES[problem]} />;
}

export function CameraNotice({ problem }: { problem: CameraProblem | null }): ReactElement | null {
  const { openSystemSettings } = useServices();
  if (problem === null) return null;
  if (problem === 'failed') {
    return (
      <Notice
        tone="warning"
        title="The camera did not start — diagram mode"
        message="Close other apps that use it, then try again."
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title="Camera not allowed — diagram mode"
      action={
        problem === 'blocked'
          ? { label: 'Open phone settings', onPress: openSystemSettings }
          : undefined
      }
    />
  );
}
