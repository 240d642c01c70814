import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AlignProps } from './alignProps';

import { AppText, Caption } from '@/components/common/AppText';
import { Card, Divider } from '@/components/common/Card';
import { StepList } from '@/components/common/StepList';
import { SkewDrawing } from '@/components/drawings/SkewDrawing';
import { SKEW_CAVEAT } from '@/constants/messages';
import { describeSkewViewpoint, formatSkew } from '@/utils/formatSkew';

const STEPS = [
  'Stand behind the dish, looking towards the satellite.',
  'Loosen the LNB and turn it from its zero mark as drawn.',
  'Fine-tune for the best signal quality, then tighten.',
];

export function SkewStep({ plan, target }: AlignProps): ReactElement {
  const skew = formatSkew(target.skewDeg, plan.site.lat);
  return (
    <Card>
      <View accessible>
        <AppText variant="hero" color="heading" isCentered>
          {skew.figure}
        </AppText>
        <AppText variant="heading" color="heading" isCentered>
          {skew.qualifier}
        </AppText>
      </View>
      <SkewDrawing skewDeg={target.skewDeg} />
      <StepList steps={STEPS} />
      <Divider />
      <Caption>{`${describeSkewViewpoint(skew)} ${SKEW_CAVEAT}`}</Caption>
    </Card>
  );
}
