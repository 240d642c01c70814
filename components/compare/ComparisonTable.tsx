import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/common/AppText';
import { Card, Divider } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { SlotName } from '@/components/slots/SlotName';
import { describeSlotValues, SlotValueColumns } from '@/components/slots/SlotValueColumns';
import { StatusChip } from '@/components/slots/StatusChip';
import type { SitePlan } from '@/geometry/sitePlan';
import { layout } from '@/styles/layout';
import { describeStatus, formatSlotName, formatSlotValues } from '@/utils/formatSlots';

interface ComparisonTableProps {
  plan: SitePlan;
  onUnpin: (slotId: string) => void;
}

export function ComparisonTable({ plan, onUnpin }: ComparisonTableProps): ReactElement {
  return (
    <Card>
      {plan.pinnedSlots.map((planned, index) => {
        const name = formatSlotName(planned.slot);
        const values = formatSlotValues(planned, plan.site.lat);
        return (
          <Fragment key={planned.slotId}>
            {index > 0 && <Divider />}
            <View>
              <View style={styles.titleRow}>
                <View style={layout.fill}>
                  <SlotName slot={planned.slot} />
                </View>
                <StatusChip status={planned.status} />
                <IconButton
                  label={`Unpin ${name}`}
                  icon="close"
                  color="secondaryText"
                  size={20}
                  onPress={() => onUnpin(planned.slotId)}
                />
              </View>
              <View accessible role="group" aria-label={`${name}: ${describeSlotValues(values)}`}>
                <SlotValueColumns values={values} />
              </View>
              {planned.status !== 'clear' && <Caption>{describeStatus(planned, plan)}</Caption>}
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -12, marginTop: -7 },
});
