import { Fragment, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { ChartText } from './ChartText';

import { getLeaderEnd } from '@/geometry/labelLayout';
import { buildPolylinePath } from '@/geometry/svgPaths';
import type { ChartPalette } from '@/styles/chartPalettes';
import type { SlotLabel } from '@/utils/slotLabels';

interface LabelLayerProps {
  labels: readonly SlotLabel[];
  palette: ChartPalette;
}

/** Draw this under the markers, which then cover the inner ends of the leader lines. */
export function LabelLayer({ labels, palette }: LabelLayerProps): ReactElement {
  const leadersPath = labels
    .map(({ request, rect }) =>
      buildPolylinePath([request.anchor, getLeaderEnd(request.anchor, rect)]),
    )
    .join('');

  return (
    <>
      <Path d={leadersPath} fill="none" stroke={palette.line} strokeOpacity={0.6} />
      {labels.map(({ request: { slotId, text, variant }, rect }) => (
        <Fragment key={slotId}>
          {variant !== 'longitude' && (
            <Rect
              {...rect}
              rx={rect.height / 2}
              fill={variant === 'selected' ? palette.selectedPill : palette.pinPill}
            />
          )}
          <ChartText
            x={rect.x + rect.width / 2}
            y={rect.y + rect.height / 2}
            fill={variant === 'longitude' ? palette.text : palette.pillText}
          >
            {text}
          </ChartText>
        </Fragment>
      ))}
    </>
  );
}
