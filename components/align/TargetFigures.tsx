import type { ReactElement } from 'react';

import type { AlignProps } from './alignProps';

import { Figure, FigureRow } from '@/components/common/Figure';
import { formatSkew } from '@/utils/formatSkew';
import { describeCompassBearing, formatSlotValues } from '@/utils/formatSlots';

export function TargetFigures({ plan, target, field }: AlignProps): ReactElement {
  const values = formatSlotValues(target, plan.site.lat);
  const skew = formatSkew(target.skewDeg, plan.site.lat);
  return (
    <FigureRow>
      <Figure
        label="Target azimuth"
        value={values.azimuth}
        detail={describeCompassBearing(target.azTrueDeg, field)}
      />
      <Figure label="Elevation" value={values.elevation} />
      <Figure label="Skew from behind" value={skew.figure} detail={skew.qualifier} />
    </FigureRow>
  );
}
