import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from './AppText';

import { LOGO_PATHS, LOGO_VIEW_BOX } from '@/constants/logo';
import { useColorTokens } from '@/context/ColorTokensContext';
import type { ColorName } from '@/styles/colorTokens';
import { layout } from '@/styles/layout';

export function Logo({
  color = 'heading',
  size = 34,
}: {
  color?: ColorName;
  size?: number;
}): ReactElement {
  const colors = useColorTokens();
  return (
    <View style={layout.row}>
      <Svg
        width={size}
        height={size}
        viewBox={LOGO_VIEW_BOX}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={LOGO_PATHS.dish} stroke={colors[color]} strokeWidth={3} />
        <Path d={LOGO_PATHS.arc} stroke={colors.accent} strokeWidth={2} />
        <Path d={LOGO_PATHS.slots} fill={colors.accent} />
      </Svg>
      <AppText variant="title" color={color}>
        ClearArc
      </AppText>
    </View>
  );
}
