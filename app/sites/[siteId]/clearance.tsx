import { type ReactElement, useState } from 'react';

import { Caption } from '@/components/common/AppText';
import { Card, Divider } from '@/components/common/Card';
import { Figure, FigureRow } from '@/components/common/Figure';
import { LengthUnitControl } from '@/components/common/LengthUnitControl';
import { NumberField } from '@/components/common/NumberField';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SlotRoute, type SlotScreenProps } from '@/components/common/SiteRoute';
import { ClearanceDrawing } from '@/components/drawings/SurroundingDrawings';
import { SHORT_DISCLAIMER } from '@/constants/messages';
import { computeClearanceHeights } from '@/geometry/surroundings';
import { formatAngle, formatHeightLimit } from '@/utils/formatNumbers';
import { formatSlotName } from '@/utils/formatSlots';
import { parseLength } from '@/utils/parseNumber';

export default function ClearanceRoute(): ReactElement {
  return <SlotRoute screen={ClearanceScreen} />;
}

function ClearanceScreen({ plan, planned }: SlotScreenProps): ReactElement {
  const { lengthUnit, marginalMarginDeg } = plan.settings;
  const [distanceText, setDistanceText] = useState('');
  const [dishHeightText, setDishHeightText] = useState('');

  const distance = parseLength(distanceText, lengthUnit);
  const dishHeight = parseLength(dishHeightText, lengthUnit, { allowsZero: true });
  const heights =
    distance.ok && dishHeight.ok
      ? computeClearanceHeights({
          elDeg: planned.elDeg,
          marginDeg: marginalMarginDeg,
          distance: distance.value,
          dishHeight: dishHeight.value,
        })
      : null;

  // In the footer, the answer stays visible above the keyboard.
  const answer = heights ? (
    <FigureRow>
      <Figure
        isLarge
        label="Blocked at"
        value={formatHeightLimit(heights.blockingHeight, lengthUnit)}
      />
      <Figure
        isLarge
        label="Keep below"
        value={
          heights.safeHeight > 0
            ? formatHeightLimit(heights.safeHeight, lengthUnit)
            : 'no safe height'
        }
      />
    </FigureRow>
  ) : (
    <Caption isCentered>Enter both lengths to see how tall the tree or wall may be.</Caption>
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Will it clear?" subtitle={formatSlotName(planned.slot)} />}
      footer={answer}
    >
      <Card>
        <ClearanceDrawing />
        <LengthUnitControl />
        <NumberField
          label="Level distance"
          hint="From the dish to the near side of the tree or wall"
          unit={lengthUnit}
          value={distanceText}
          parsed={distance}
          onChangeText={setDistanceText}
        />
        <NumberField
          label="Dish height"
          hint="From the ground to the dish’s lower rim"
          unit={lengthUnit}
          value={dishHeightText}
          parsed={dishHeight}
          onChangeText={setDishHeightText}
        />
        <Divider />
        <Caption>
          {`The line of sight rises at ${formatAngle(planned.elDeg)}. “Keep below” leaves the ${marginalMarginDeg}° marginal margin. Heights are above the ground at the dish, rounded down. Trees grow: leave room.`}
        </Caption>
      </Card>
      <Caption isCentered>{SHORT_DISCLAIMER}</Caption>
    </ScrollScreen>
  );
}
