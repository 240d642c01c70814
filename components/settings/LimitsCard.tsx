import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption, Heading } from '@/components/common/AppText';
import { Card, Divider } from '@/components/common/Card';
import { InputBox } from '@/components/common/InputBox';
import { FieldError } from '@/components/common/TextField';
import {
  ARC_WINDOW_RANGE,
  MARGINAL_MARGIN_RANGE,
  MIN_ELEVATION_RANGE,
  type NumberRange,
} from '@/constants/limits';
import { useSettingInput } from '@/hooks/useSettingInput';
import { useSettings } from '@/hooks/useStoreState';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { layout } from '@/styles/layout';
import { FONTS } from '@/styles/typography';
import { formatInputNumber } from '@/utils/formatNumbers';
import { parseAngle } from '@/utils/parseNumber';

interface Limit {
  key: 'minElevationDeg' | 'marginalMarginDeg' | 'arcWindowDeg';
  label: string;
  hint: string;
  range: NumberRange;
  prefix?: string;
}

const LIMITS: Limit[] = [
  {
    key: 'minElevationDeg',
    label: 'Minimum elevation',
    hint: 'Anything lower counts as blocked. Near the horizon, clutter and ground noise spoil the signal.',
    range: MIN_ELEVATION_RANGE,
  },
  {
    key: 'marginalMarginDeg',
    label: 'Marginal margin',
    hint: 'A slot this close to an obstruction or to the minimum elevation is marginal.',
    range: MARGINAL_MARGIN_RANGE,
  },
  {
    key: 'arcWindowDeg',
    label: 'Arc window',
    hint: 'How far east and west of the site’s longitude the chart lists slots.',
    range: ARC_WINDOW_RANGE,
    prefix: '±',
  },
];

function LimitRow({ limit: { key, label, hint, range, prefix } }: { limit: Limit }): ReactElement {
  const savedValue = useSettings()[key];
  const updateSettings = useUpdateSettings();
  const { input, problem, changeInput, finishEditing } = useSettingInput({
    savedValue,
    format: formatInputNumber,
    parse: (text) => parseAngle(text, range),
    save: (value) => updateSettings({ [key]: value }),
  });

  return (
    <View style={layout.tightStack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="bodyBold">{label}</AppText>
          <Caption>{hint}</Caption>
        </View>
        <View style={styles.field}>
          <InputBox
            isNumeric
            selectTextOnFocus
            label={label}
            value={input}
            isInvalid={problem !== undefined}
            leading={prefix && <AppText color="secondaryText">{prefix}</AppText>}
            trailing={<AppText color="secondaryText">°</AppText>}
            onChangeText={changeInput}
            onBlur={finishEditing}
            style={styles.input}
          />
        </View>
      </View>
      <FieldError message={problem && `${problem}. Still using ${savedValue}°.`} />
    </View>
  );
}

export function LimitsCard(): ReactElement {
  return (
    <Card>
      <Heading>Planning limits</Heading>
      {LIMITS.map((limit, index) => (
        <Fragment key={limit.key}>
          {index > 0 && <Divider />}
          <LimitRow limit={limit} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { width: 92 },
  input: { fontFamily: FONTS.bold, textAlign: 'right' },
});
