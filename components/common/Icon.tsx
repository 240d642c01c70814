import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useColorTokens } from '@/context/ColorTokensContext';
import type { ColorName } from '@/styles/colorTokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

export function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  const colors = useColorTokens();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
