import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText, Caption, Heading } from '@/components/common/AppText';
import { Card, Divider } from '@/components/common/Card';
import { Deferred } from '@/components/common/Deferred';
import { Logo } from '@/components/common/Logo';
import { StatusChip } from '@/components/slots/StatusChip';
import { ColorTokensContext } from '@/context/ColorTokensContext';
import { buildLegendEntries } from '@/pdf/chartLegend';
import type { Handoff, HandoffField, HandoffSlot } from '@/pdf/handoff';
import { PAPER_TOKENS } from '@/styles/colorTokens';
import { layout } from '@/styles/layout';

function Legend(): ReactElement {
  return (
    <View style={styles.wrap}>
      {buildLegendEntries().map(({ label, path, fill, stroke, dashPattern }) => (
        <View key={label} style={styles.legendEntry}>
          <Svg width={16} height={16}>
            <Path
              d={path}
              fill={fill}
              stroke={stroke}
              strokeWidth={1.5}
              strokeDasharray={dashPattern}
            />
          </Svg>
          <Caption>{label}</Caption>
        </View>
      ))}
    </View>
  );
}

function Fields({ fields }: { fields: readonly HandoffField[] }): ReactElement {
  return (
    <View style={styles.wrap}>
      {fields.map(({ label, value }) => (
        <View key={label} accessible style={styles.field}>
          <Caption>{label}</Caption>
          <AppText variant="bodyBold">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

function SlotSection({ slot }: { slot: HandoffSlot }): ReactElement {
  return (
    <>
      <View style={layout.tightStack}>
        <View style={layout.spreadRow}>
          <AppText variant="bodyBold" color="heading" style={layout.shrink}>
            {slot.name}
          </AppText>
          <StatusChip status={slot.status} />
        </View>
        <Fields fields={slot.fields} />
        <Caption>{slot.remarks}</Caption>
      </View>
      <Divider />
    </>
  );
}

/** The handoff as a sheet of paper, which is light in both color schemes. */
export function HandoffPreview({
  handoff,
  chart,
}: {
  handoff: Handoff;
  chart: ReactNode;
}): ReactElement {
  return (
    <ColorTokensContext value={PAPER_TOKENS}>
      <Card style={styles.paper}>
        <View style={[layout.spreadRow, styles.letterhead]}>
          <Logo size={28} />
          <Caption>{handoff.date}</Caption>
        </View>
        <View>
          <AppText variant="title" color="heading">
            {handoff.siteName}
          </AppText>
          <Caption>{handoff.position}</Caption>
        </View>
        {chart}
        <Deferred>
          <Legend />
          <Heading>Pinned slots</Heading>
          {handoff.slots.map((slot) => (
            <SlotSection key={slot.id} slot={slot} />
          ))}
          <Caption>{handoff.slotsCaption}</Caption>
          <Heading>Basis of these figures</Heading>
          <Fields fields={handoff.basis} />
          <Heading>Obstruction</Heading>
          {handoff.outlines.map(({ title, vertices }) => (
            <View key={title}>
              <AppText variant="captionBold">{title}</AppText>
              <AppText variant="caption">
                {vertices.map((text) => text.replaceAll(' ', '\u00a0')).join(';  ')}
              </AppText>
            </View>
          ))}
          <Caption>{handoff.outlinesCaption}</Caption>
          {handoff.note !== '' && (
            <>
              <Heading>Note</Heading>
              <AppText>{handoff.note}</AppText>
            </>
          )}
          <Caption style={styles.disclaimer}>{handoff.disclaimer}</Caption>
        </Deferred>
      </Card>
    </ColorTokensContext>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: 4 },
  letterhead: { paddingBottom: 8, borderBottomWidth: 2, borderBottomColor: PAPER_TOKENS.accent },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  field: { maxWidth: '100%' },
  disclaimer: { padding: 10, backgroundColor: PAPER_TOKENS.tile },
});
