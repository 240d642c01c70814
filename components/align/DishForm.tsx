import { type ReactElement, useState } from 'react';

import { AppText, Heading } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { NumberField } from '@/components/common/NumberField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { DISH_OFFSET_RANGE } from '@/constants/limits';
import { useSiteState } from '@/hooks/useStoreState';
import type { Dish, Site } from '@/types/site';
import { formatAngle, formatInputNumber } from '@/utils/formatNumbers';
import { parseAngle } from '@/utils/parseNumber';
import { attemptWrite } from '@/utils/toast';

interface DishFormProps {
  site: Site;
  elDeg: number;
  onDone: () => void;
}

export function DishForm({ site, elDeg, onDone }: DishFormProps): ReactElement {
  const saveDish = useSiteState((state) => state.saveDish);
  const [offsetText, setOffsetText] = useState(
    site.dish ? formatInputNumber(site.dish.offsetDeg) : '',
  );
  const [isInverted, setIsInverted] = useState(site.dish?.isInverted ?? false);
  const offset = parseAngle(offsetText, DISH_OFFSET_RANGE);

  function submitDish(dish: Dish | null): void {
    const isUnchanged = dish === null && site.dish === null;
    if (
      isUnchanged ||
      attemptWrite(() => saveDish(site.id, dish), 'Could not save the offset angle')
    )
      onDone();
  }

  return (
    <Card>
      <Heading>What is the dish’s offset angle?</Heading>
      <AppText>{`The elevation is ${formatAngle(elDeg)}, but an offset dish looks higher than it faces.`}</AppText>
      <NumberField
        label="Offset angle"
        hint="From the dish’s data sheet: 0 for prime focus, about 20–27° for an offset dish"
        unit="°"
        value={offsetText}
        parsed={offset}
        onChangeText={setOffsetText}
      />
      <SwitchRow
        label="Mounted upside down"
        hint="With the LNB arm at the top"
        isOn={isInverted}
        onChange={setIsInverted}
      />
      <Button
        label="Use this offset"
        isDisabled={!offset.ok}
        onPress={() => offset.ok && submitDish({ offsetDeg: offset.value, isInverted })}
      />
      <Button label="I don’t know" variant="secondary" onPress={() => submitDish(null)} />
    </Card>
  );
}
