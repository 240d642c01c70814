import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { ObstructionPaths } from '@/geometry/obstructionPaths';
import type { ChartPalette } from '@/styles/chartPalettes';

interface ObstructionLayerProps {
  paths: ObstructionPaths;
  palette: ChartPalette;
}

export function ObstructionLayer({ paths, palette }: ObstructionLayerProps): ReactElement | null {
  if (paths.fillPath === '') return null;
  return (
    <>
      <Path d={paths.fillPath} fill={palette.obstructionFill} fillRule="nonzero" />
      <Path
        d={paths.strokePath}
        fill="none"
        stroke={palette.obstructionStroke}
        strokeLinecap="round"
      />
    </>
  );
}
