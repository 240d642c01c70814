import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import { FONTS } from '@/styles/typography';
import { LABEL_FONT_SIZE } from '@/utils/slotLabels';

interface ChartTextProps extends Pick<TextProps, 'textAnchor'> {
  x: number;
  /** The vertical center of the text. */
  y: number;
  fill: string;
  fontSize?: number;
  children: string;
}

/** Half the cap height of Nunito, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

export function ChartText(props: ChartTextProps): ReactElement {
  const { y, fontSize = LABEL_FONT_SIZE, ...textProps } = props;
  return (
    <Text
      textAnchor="middle"
      fontFamily={`${FONTS.bold}, sans-serif`}
      fontSize={fontSize}
      y={y + fontSize * BASELINE_OFFSET}
      {...textProps}
    />
  );
}
