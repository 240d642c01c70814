import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { Card, Divider } from '@/components/common/Card';
import { isAboveHorizon, type PlannedSlot } from '@/geometry/sitePlan';
import { computeSlotPairs } from '@/geometry/slotPairs';
import { layout } from '@/styles/layout';
import { formatAngle } from '@/utils/formatNumbers';
import { formatSlotName } from '@/utils/formatSlots';

export function PairTable({ slots }: { slots: readonly PlannedSlot[] }): ReactElement {
  return (
    <Card>
      {computeSlotPairs(slots).map(({ first, second, azimuthDifferenceDeg, separationDeg }) => (
        <Fragment key={`${first.slotId} ${second.slotId}`}>
          <View accessible style={layout.row}>
            <View style={layout.fill}>
              <AppText variant="bodyBold">{formatSlotName(first.slot)}</AppText>
              <AppText variant="bodyBold">{formatSlotName(second.slot)}</AppText>
              {![first, second].every(isAboveHorizon) && (
                <Caption>Not both above the horizon</Caption>
              )}
            </View>
            <View style={styles.figures}>
              <AppText variant="title" color="heading">
                {formatAngle(azimuthDifferenceDeg)}
              </AppText>
              <Caption>{`${formatAngle(separationDeg)} apart`}</Caption>
            </View>
          </View>
          <Divider />
        </Fragment>
      ))}
      <Caption>
        The large figure is the turn in azimuth. “Apart” is the true angle on the sky, which a
        multi-LNB bracket depends on.
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
});
